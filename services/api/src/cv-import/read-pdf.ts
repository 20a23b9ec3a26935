import { constants, inflateSync } from 'node:zlib';
import { CV_IMPORT_LIMITS } from '@rung/shared/cvs';
import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EMBEDDED_RESUME } from '../cv-export/json-resume';
import { Refusal } from '../platform/http/refusals';
import { damagedFile, type FoundProfile, lockedFile, scannedFile, unreadable } from './found-profile';
import { columnsOf } from './layout/columns';
import type { Page, Run } from './layout/rows';
import { readLayout } from './layout/read-layout';
import { readJsonResume } from './read-json-resume';

/** A scan may carry a few words, such as the scanner's own stamp. */
const MIN_LETTERS = 40;

/** The size of a stream once unpacked, as often as it was packed. Past `limit` it is Infinity. */
function unpackedSize(stream: Buffer, limit: number): number {
  try {
    const unpacked = inflateSync(stream, { maxOutputLength: limit + 1, finishFlush: constants.Z_SYNC_FLUSH });
    return unpacked.length > 0 ? unpacked.length + unpackedSize(unpacked, limit) : 0;
  } catch (error) {
    return error instanceof RangeError ? Infinity : 0;
  }
}

/** pdf.js has no limit of its own. Pictures are not counted, since reading text never unpacks them. */
function refuseIfSwollen(pdf: Buffer): void {
  const source = pdf.toString('latin1');
  let room = CV_IMPORT_LIMITS.unpackedBytes;
  for (const { index, 0: keyword } of source.matchAll(/(?<!end)stream\r?\n/g)) {
    const dictionary =
      source
        .slice(Math.max(0, index - 500), index)
        .split(' obj')
        .at(-1) ?? '';
    if (!/\/Subtype\s*\/Image/.test(dictionary))
      room -= unpackedSize(pdf.subarray(index + keyword.length), room);
    if (room < 0) throw unreadable('cv_too_long', 'This PDF unpacks to far more than a CV holds.');
  }
}

async function pageOf(document: PDFDocumentProxy, number: number): Promise<Page> {
  const page = await document.getPage(number);
  const viewport = page.getViewport({ scale: 1 });
  const runs = (await page.getTextContent()).items.flatMap((item): Run[] => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const [, , slant = 0, scale = 0, left = 0, bottom = 0] = item.transform as number[];
    const [x = 0, y = 0] = viewport.convertToViewportPoint(left, bottom) as number[];
    const size = Math.hypot(slant, scale);
    return [{ text: item.str, x, y, right: x + item.width, size, font: item.fontName }];
  });
  return { width: viewport.width, runs };
}

async function readDocument(document: PDFDocumentProxy): Promise<FoundProfile> {
  const attachments = (await document.getAttachments()) as Record<string, { content: Uint8Array }> | null;
  const ownExport = attachments?.[EMBEDDED_RESUME];
  if (ownExport) return readJsonResume(ownExport.content);

  if (document.numPages > CV_IMPORT_LIMITS.pages) {
    throw unreadable('cv_too_long', `This PDF has more than ${CV_IMPORT_LIMITS.pages} pages.`);
  }
  const pages = await Promise.all(
    Array.from({ length: document.numPages }, (_, at) => pageOf(document, at + 1)),
  );
  const text = pages.flatMap(({ runs }) => runs.map((run) => run.text)).join('');
  if (text.replace(/\P{L}/gu, '').length < MIN_LETTERS) throw scannedFile();
  return readLayout(columnsOf(pages));
}

export async function readPdf(bytes: Buffer): Promise<FoundProfile> {
  refuseIfSwollen(bytes);
  const loading = getDocument({ data: new Uint8Array(bytes), isEvalSupported: false, verbosity: 0 });
  try {
    return await readDocument(await loading.promise);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw error instanceof Error && error.name === 'PasswordException' ? lockedFile() : damagedFile();
  } finally {
    await loading.destroy();
  }
}
