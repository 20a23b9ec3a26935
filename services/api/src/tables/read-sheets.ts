import { zipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import Papa from 'papaparse';
import { invalid, wrongFile } from '../platform/http/refusals';
import { decodeText } from './decode-text';
import { unzipChosen } from './unzip-chosen';
import { withoutFormulaGuard } from './write-csv';

/** A workbook's numbers stay numbers, since their spelling is not in doubt. Its dates become ISO text. */
export type Cell = string | number;
export type Sheet = Cell[][];

const MAX_UNPACKED_BYTES = 60 * 2 ** 20;
/** Sheets are often saved with formatted but empty rows, so this is far above any limit on filled ones. */
const MAX_LINES = 200_000;

/** The text of a CSV or TSV file, and its separator. */
export function delimitedText(bytes: Uint8Array): { content: string; delimiter: string } {
  // The parser expects one kind of line end, and a file that was added to may have two.
  const content = decodeText(bytes).replace(/\r\n?/g, '\n');
  const { delimiter } = Papa.parse(content, { preview: 1, skipEmptyLines: 'greedy' }).meta;
  return { content, delimiter };
}

function delimitedSheet(bytes: Uint8Array): Sheet {
  const { content, delimiter } = delimitedText(bytes);
  // Parsed with its empty rows, so that rows keep the numbers that a spreadsheet shows.
  const { data, errors, meta } = Papa.parse<string[]>(content, { delimiter, preview: MAX_LINES });
  if (meta.truncated) throw invalid('file', 'This file has too many rows. Split it into smaller ones.');
  const unclosed = errors.find(({ code }) => code === 'MissingQuotes');
  if (unclosed)
    throw invalid('file', `Row ${(unclosed.row ?? 0) + 1} opens a quotation mark and never closes it.`);
  return data.map((cells) => cells.map(withoutFormulaGuard));
}

function workbookCell(value: unknown): Cell {
  if (value instanceof Date) return value.toJSON()?.replace(/(T00:00:00)?\.\d+Z$/, '') ?? '';
  return typeof value === 'number' || typeof value === 'string' ? value : (value?.toString() ?? '');
}

async function workbookSheets(bytes: Uint8Array): Promise<Sheet[]> {
  // The workbook library unzips without a limit, so it gets a copy that is known to be within ours.
  const parts = unzipChosen(bytes, (path) => /\.(xml|rels)$/.test(path), MAX_UNPACKED_BYTES);
  const { default: readWorkbook } = await import('read-excel-file/node');
  const sheets = await readWorkbook(Buffer.from(zipSync(parts, { level: 0 }))).catch(() => {
    throw wrongFile('This is not a workbook that can be read. Save it as .xlsx or CSV.');
  });
  return sheets.map(({ data }) => data.map((cells) => cells.map(workbookCell)));
}

export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const kind = (await fileTypeFromBuffer(bytes))?.ext;
  if (kind === 'xlsx' || kind === 'zip') return workbookSheets(bytes);
  // A UTF-16 byte order mark looks like the start of MPEG audio.
  if (kind && kind !== 'mp1') throw wrongFile('This is not a table. Save it as .xlsx or CSV.');
  return [delimitedSheet(bytes)];
}
