import { parse } from 'node:path';
import { MEDIA_LIMITS, type MediaType } from '@rung/shared/media';
import type { ReceivedFile } from '../platform/http/endpoint';
import { fileTooLarge, wrongFile } from '../platform/http/refusals';
import { contentOf } from './content-of';
import { prepareVideo } from './prepare-video';

const ACCEPTED: { type: MediaType; extensions: string[]; maxBytes: number }[] = [
  {
    type: 'photo',
    extensions: ['jpg', 'png', 'webp', 'gif', 'heic', 'avif'],
    maxBytes: MEDIA_LIMITS.photoBytes,
  },
  { type: 'video', extensions: ['mp4', 'm4v', 'mov', 'webm'], maxBytes: MEDIA_LIMITS.videoBytes },
  { type: 'document', extensions: ['pdf', 'docx'], maxBytes: MEDIA_LIMITS.documentBytes },
];

interface PreparedUpload extends ReceivedFile {
  type: MediaType;
  contentType: string;
  thumbnailPath?: string;
  width?: number;
  height?: number;
}

/** A name whose ending says what the file really is, so that it never downloads as a page or a program. */
function nameEndingIn(extension: string, name: string): string {
  const { name: stem, ext } = parse(name);
  if (ext.toLowerCase() === `.${extension}`) return name;
  return `${/^\.[a-z\d]{3,4}$/i.test(ext) ? stem : name}.${extension}`;
}

/** Decides what an upload is from its content, never from its name, and readies it for storage. */
export async function prepareUpload(file: ReceivedFile): Promise<PreparedUpload> {
  const content = await contentOf(file);
  const kind = ACCEPTED.find(({ extensions }) => extensions.includes(content?.ext ?? ''));
  if (!content || !kind) throw wrongFile('Use a PDF, a Word document (.docx), a photo or a video.');
  if (file.bytes > kind.maxBytes) throw fileTooLarge(kind.maxBytes);

  if (kind.type === 'photo') {
    // Its library is large, so it is loaded when the first photo arrives.
    const { preparePhoto } = await import('./prepare-photo');
    const { extension, ...photo } = await preparePhoto(file.path);
    return { ...photo, type: 'photo', name: nameEndingIn(extension, file.name) };
  }
  const named = { type: kind.type, contentType: content.mime, name: nameEndingIn(content.ext, file.name) };
  if (kind.type === 'document') return { ...file, ...named };
  return { ...(await prepareVideo(file.path, content.ext)), ...named };
}
