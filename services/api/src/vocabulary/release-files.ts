import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { cleanLine } from '@rung/shared/core';
import Papa from 'papaparse';
import { OperatorError } from '../platform/operator-error';
import { delimitedText, MAX_ROWS_ABOVE_HEADER } from '../tables';

/** Gives a row's cell by its column's name, or '' when the file has no such column. */
export type Cells = (column: string) => string;

/** A kind of file, known by the columns that its header must have. */
export interface FileKind {
  columns: string[];
  take(cells: Cells): void;
}

function plainHeader(name: string): string {
  return name.replace(/\W/g, '').toLowerCase();
}

/** The lines of a cell that holds several names. */
export function namesIn(cell: string): string[] {
  return cell.split(/\n|\|/).map(cleanLine).filter(Boolean);
}

/** Gives a header's place for each column name, looking each up only once. */
function placesIn(header: string[]): (column: string) => number {
  const [names, places] = [header.map(plainHeader), new Map<string, number>()];
  return (column) => {
    if (!places.has(column)) places.set(column, names.indexOf(plainHeader(column)));
    return places.get(column) ?? -1;
  };
}

// Row by row, because a release is far larger than what the table reader takes.
function readRows(bytes: Uint8Array, kinds: FileKind[]): void {
  const { content, delimiter } = delimitedText(bytes);
  let kind: FileKind | undefined;
  let placeOf = placesIn([]);
  let rowsAbove = 0;
  Papa.parse<string[]>(content, {
    delimiter,
    skipEmptyLines: 'greedy',
    step({ data }, parser) {
      if (kind) return kind.take((column) => data[placeOf(column)]?.trim() ?? '');
      placeOf = placesIn(data);
      kind = kinds.find(({ columns }) => columns.every((column) => placeOf(column) >= 0));
      if (!kind && ++rowsAbove === MAX_ROWS_ABOVE_HEADER) parser.abort();
    },
  });
}

/** Hands each row of each text file below a folder to the first kind whose columns the file has. */
export async function readFolder(folder: string, kinds: FileKind[]): Promise<void> {
  const files = await readdir(folder, { recursive: true, withFileTypes: true }).catch(() => {
    throw new OperatorError(`${folder} is not a folder that can be read. Unzip the release first.`);
  });
  const tables = files.filter((file) => !file.isDirectory() && /\.(csv|tsv|txt)$/i.test(file.name));
  for (const path of tables.map((file) => join(file.parentPath, file.name)).sort())
    readRows(await readFile(path), kinds);
}
