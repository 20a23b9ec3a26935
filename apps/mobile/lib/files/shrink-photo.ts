import { MEDIA_LIMITS } from '@rung/shared/media';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

export async function shrinkPhoto({
  uri,
  width,
  height,
  mimeType,
}: ImagePickerAsset): Promise<ImageResult & { format: string }> {
  const context = ImageManipulator.manipulate(uri);
  const limit = MEDIA_LIMITS.photoLongSide;
  if (Math.max(width, height) > limit) context.resize(width >= height ? { width: limit } : { height: limit });
  // A logo's transparent ground would turn black as a JPEG.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format, compress: 0.85 });
  // Each holds a whole bitmap, and ten photos would run a phone out of memory before they were collected.
  context.release();
  image.release();
  return { ...saved, format };
}
