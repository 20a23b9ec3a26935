import { readFile } from 'node:fs/promises';
import { MEDIA_LIMITS } from '@rung/shared/media';
import { fileTypeFromFile } from 'file-type';
import type { ReceivedFile } from '../platform/http/endpoint';

interface FileContent {
  ext: string;
  mime: string;
  locked?: true;
}

const LOCKED_DOCX: FileContent = {
  ext: 'docx',
  mime: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  locked: true,
};

/** Word wraps a DOCX that has a password in its older container, under this name. */
const ENCRYPTED_PART = Buffer.from('EncryptedPackage', 'utf16le');

/** What a file is, going by its bytes. */
export async function contentOf({ path, bytes }: ReceivedFile): Promise<FileContent | undefined> {
  const content = await fileTypeFromFile(path).catch(() => undefined);
  if (content?.ext !== 'cfb' || bytes > MEDIA_LIMITS.documentBytes) return content;
  return (await readFile(path)).includes(ENCRYPTED_PART) ? LOCKED_DOCX : content;
}
