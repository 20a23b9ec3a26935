import { MEDIA_LIMITS } from '@rung/shared/media';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { ReadableError, toastFailure } from '../api';
import { newId } from '../ids';
import { formatBytes } from '../words';
import { keepFile } from './file-vault';
import { explainDenied } from './permissions';
import type { PickedFile } from './picked-file';
import { shrinkPhoto } from './shrink-photo';
import { videoSeconds } from './video-seconds';

export const FILE_KINDS = {
  cv: ['application/pdf', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
  certificate: ['application/pdf', 'image/*'],
  table: [
    'text/csv',
    'text/comma-separated-values',
    'text/tab-separated-values',
    'text/plain',
    'application/vnd.ms-excel',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ],
  archive: ['application/zip', 'application/x-zip-compressed'],
  json: ['application/json'],
};

function checkSize(name: string, bytes: number | undefined, limit: number): void {
  if (bytes && bytes > limit)
    throw new ReadableError(`${name} is too large. The limit is ${formatBytes(limit)}.`);
}

async function keep(uri: string, details: Omit<PickedFile, 'pickedId' | 'bytes'>): Promise<PickedFile> {
  // The id starts with the time, for the sweep of old files, and ends in the extension that a phone's player needs.
  const pickedId = `${Date.now()}-${newId()}${/\.\w{1,5}$/.exec(details.name)?.[0] ?? ''}`;
  return { ...details, pickedId, bytes: await keepFile(pickedId, uri) };
}

async function keepPhoto(asset: ImagePickerAsset): Promise<PickedFile> {
  const { uri, width, fileName, fileSize, mimeType } = asset;
  const name = fileName ?? 'photo.jpg';
  if (width === 0) {
    // This device cannot decode it, as most browsers cannot HEIC. The server can.
    checkSize(name, fileSize, MEDIA_LIMITS.photoBytes);
    return keep(uri, { type: 'photo', name, mimeType: mimeType ?? 'image/heic', width: null, height: null });
  }
  const { format, ...saved } = await shrinkPhoto(asset);
  return keep(saved.uri, {
    type: 'photo',
    name: `${name.replace(/\.\w+$/, '')}.${format}`,
    mimeType: `image/${format}`,
    width: saved.width,
    height: saved.height,
  });
}

/** Runs a picker. Whatever goes wrong is explained to the member here, and the caller gets nothing. */
async function picking(
  permission: 'photos' | 'files',
  pick: () => Promise<PickedFile[]>,
): Promise<PickedFile[]> {
  try {
    return await pick();
  } catch (error) {
    const denied =
      error instanceof Error && !(error instanceof ReadableError) && /permission/i.test(error.message);
    if (denied) await explainDenied(permission);
    else
      toastFailure(
        error instanceof ReadableError
          ? error
          : new ReadableError('That file could not be read. Choose another.'),
      );
    return [];
  }
}

/** Up to `limit` photos, each at most 2,048 px on its long side. None if the member backs out. */
export function pickPhotos(limit = 1): Promise<PickedFile[]> {
  return picking('photos', async () => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    // A browser's file dialog cannot be given a limit.
    if (assets && assets.length > limit)
      toastFailure(new ReadableError(`There was only room for the first ${limit}.`));
    const photos: PickedFile[] = [];
    for (const asset of assets?.slice(0, limit) ?? []) photos.push(await keepPhoto(asset));
    return photos;
  });
}

export async function pickVideo(): Promise<PickedFile | undefined> {
  const [video] = await picking('photos', async () => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'videos',
      // An iPhone would hand over HEVC, which many browsers cannot play, and refuse a video that is only in iCloud.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      shouldDownloadFromNetwork: true,
    });
    const asset = assets?.[0];
    if (!asset) return [];
    const name = asset.fileName ?? 'video.mp4';
    checkSize(name, asset.fileSize, MEDIA_LIMITS.videoBytes);
    if (videoSeconds(asset.duration ?? 0) > MEDIA_LIMITS.videoSeconds)
      throw new ReadableError(`A video can be at most ${MEDIA_LIMITS.videoSeconds / 60} minutes long.`);
    const { width, height, mimeType = 'video/mp4' } = asset;
    return [await keep(asset.uri, { type: 'video', name, mimeType, width, height })];
  });
  return video;
}

export async function pickDocument(
  mimeTypes: string[] = FILE_KINDS.cv,
  maxBytes = MEDIA_LIMITS.documentBytes,
): Promise<PickedFile | undefined> {
  const [document] = await picking('files', async () => {
    const asset = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
    if (!asset) return [];
    checkSize(asset.name, asset.size, maxBytes);
    const mimeType = asset.mimeType || 'application/octet-stream';
    const type = mimeType.startsWith('image/') ? 'photo' : 'document';
    return [await keep(asset.uri, { type, name: asset.name, mimeType, width: null, height: null })];
  });
  return document;
}
