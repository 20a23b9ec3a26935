import { readFile } from 'node:fs/promises';
import { MEDIA_LIMITS } from '@rung/shared/media';
import { contentOf } from '../media/content-of';
import type { ReceivedFile } from '../platform/http/endpoint';
import { fileTooLarge, wrongFile } from '../platform/http/refusals';
import { decodeText } from '../tables/decode-text';
import { fitProfile } from './fit-profile';
import { damagedFile, type FoundProfile, lockedFile, type ReadProfile } from './found-profile';
import { readJsonResume } from './read-json-resume';

/** Each reader is loaded on demand, because their libraries take longer to load than a CV takes to read. */
async function find(file: ReceivedFile): Promise<FoundProfile> {
  const content = await contentOf(file);
  const bytes = await readFile(file.path);
  const isWord = content?.ext === 'docx' || (content?.ext === 'zip' && bytes.includes('word/document.xml'));
  if (content?.ext === 'zip' && !isWord) return (await import('./read-linkedin')).readLinkedIn(bytes);

  if (file.bytes > MEDIA_LIMITS.documentBytes) throw fileTooLarge(MEDIA_LIMITS.documentBytes);
  if (content?.locked) throw lockedFile();
  if (isWord) return (await import('./read-docx')).readDocx(bytes);
  if (content?.ext === 'pdf') return (await import('./read-pdf')).readPdf(bytes);
  if (/^\s*\{(?!\\rtf)/.test(decodeText(bytes.subarray(0, 1000)))) return readJsonResume(bytes);

  if (content?.mime.startsWith('image/')) {
    throw wrongFile('This is a scan or a photo, with no text to read. Import the PDF or DOCX that it shows.');
  }
  if (content?.ext === 'cfb') throw wrongFile('This is an older Office file. Save it as DOCX or PDF first.');
  if (!content && /\.(pdf|docx|zip|json)$/i.test(file.name)) throw damagedFile();
  throw wrongFile("Use a PDF, a Word document (.docx), a JSON Resume or LinkedIn's archive (.zip).");
}

export async function readCvFile(file: ReceivedFile): Promise<ReadProfile> {
  return fitProfile(await find(file));
}
