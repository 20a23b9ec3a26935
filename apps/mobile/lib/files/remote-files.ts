import { mediaRoutes, thumbnailUrl, type Upload } from '@rung/shared/media';
import { useEffect, useState } from 'react';
import { absoluteUrl, call, fetchFile, toastFailure, useRead, type CallOptions } from '../api';
import { pickedFileUri } from './file-vault';
import { handOver } from './hand-over';
import type { PickedFile } from './picked-file';

const SIGNED_LINK_FRESH_MS = 120_000;

export function uploadFile(file: PickedFile, options?: CallOptions): Promise<Upload> {
  return call(mediaRoutes.upload, { file }, options);
}

function downloadName(disposition: string): string {
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  return encoded
    ? decodeURIComponent(encoded)
    : (/filename="?([^";]+)/i.exec(disposition)?.[1] ?? 'download');
}

/** Downloads a private file or an export under the name that the server gives it. A failure is shown as a toast. */
export async function saveFile(url: string): Promise<void> {
  try {
    const response = await fetchFile(url);
    await handOver(response, downloadName(response.headers.get('Content-Disposition') ?? ''));
  } catch (error) {
    toastFailure(error);
  }
}

/** An address that an image or a player can load: of an upload, a private upload or a file not yet sent. */
export function useFileUri(
  source: string | PickedFile,
  { isPrivate = false, thumbnail = false }: { isPrivate?: boolean; thumbnail?: boolean } = {},
): string | undefined {
  const [url, pickedId] = typeof source === 'string' ? [source, ''] : ['', source.pickedId];
  const [local, setLocal] = useState<{ pickedId: string; uri?: string }>();
  useEffect(() => {
    if (pickedId)
      pickedFileUri({ pickedId }).then(
        (uri) => setLocal({ pickedId, uri }),
        () => setLocal({ pickedId }),
      );
  }, [pickedId]);
  const link = useRead(
    mediaRoutes.signLink,
    { query: { url } },
    { enabled: isPrivate && url !== '', staleTime: SIGNED_LINK_FRESH_MS },
  );

  if (pickedId) return local?.pickedId === pickedId ? local.uri : undefined;
  const readable = isPrivate ? link.data?.url : url;
  return readable && absoluteUrl(thumbnail ? thumbnailUrl(readable) : readable);
}
