import { readFile } from 'node:fs/promises';
import { MEDIA_LIMITS } from '@rung/shared/media';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { Refusal, tooLarge, wrongFile } from '../platform/http/refusals';

// Each photo is seen once, so libvips's cache would only hold memory.
sharp.cache(false);
/** A photo can take hundreds of megabytes while it is converted. */
const inTurn = pLimit(2);

interface PreparedPhoto {
  path: string;
  thumbnailPath: string;
  contentType: string;
  extension: string;
  bytes: number;
  width: number;
  height: number;
}

/** sharp reads a HEIC file's header but has no decoder for its pixels. */
async function openHeic(path: string): Promise<Sharp> {
  const { default: decode } = await import('heic-decode');
  const { data, width, height } = await decode({ buffer: await readFile(path) });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

function fitted(image: Sharp, longSide: number): Sharp {
  return image.resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true });
}

async function convert(source: string): Promise<PreparedPhoto> {
  const { width, height, compression, hasAlpha } = await sharp(source, {
    limitInputPixels: false,
  }).metadata();
  if (width * height > MEDIA_LIMITS.photoPixels) {
    throw tooLarge(`This photo has more than ${MEDIA_LIMITS.photoPixels / 1e6} megapixels.`);
  }
  const image = compression === 'hevc' ? await openHeic(source) : sharp(source, { autoOrient: true });
  const format = hasAlpha ? 'png' : 'jpeg';
  const path = `${source}.photo`;
  const thumbnailPath = `${source}.thumbnail`;
  // Optimised coding would hold the whole picture in memory, to save a few percent.
  const saved = await fitted(image, MEDIA_LIMITS.photoLongSide)
    .toFormat(format, { optimiseCoding: false })
    .toFile(path);
  await fitted(sharp(path), MEDIA_LIMITS.thumbnailLongSide).toFormat(format).toFile(thumbnailPath);
  return {
    path,
    thumbnailPath,
    contentType: `image/${format}`,
    extension: hasAlpha ? 'png' : 'jpg',
    bytes: saved.size,
    width: saved.width,
    height: saved.height,
  };
}

/** Writes the photo again, upright and without its metadata, and a thumbnail, both beside the source. */
export function preparePhoto(source: string): Promise<PreparedPhoto> {
  return inTurn(convert, source).catch((error: unknown) => {
    throw error instanceof Refusal ? error : wrongFile('This photo is damaged and could not be read.');
  });
}
