import { createReadStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { cleanLine } from '@rung/shared/core';
import Papa from 'papaparse';
import { OperatorError } from '../platform/operator-error';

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

// Streamed, because a release is far larger than what the table reader takes, and it is always UTF-8.
function readFile(path: string, kinds: FileKind[]): Promise<void> {
  const stream = createReadStream(path, 'utf8');
  let kind: FileKind | undefined;
  let header: string[] = [];
  const places = new Map<string, number>();
  const placeOf = (column: string): number => {
    if (!places.has(column)) places.set(column, header.indexOf(plainHeader(column)));
    return places.get(column) ?? -1;
  };
  return new Promise<void>((resolve, reject) => {
    Papa.parse<string[]>(stream, {
      delimitersToGuess: ['\t', ',', ';'],
      skipEmptyLines: 'greedy',
      step({ data }, parser) {
        if (kind) return kind.take((column) => data[placeOf(column)]?.trim() ?? '');
        header = data.map(plainHeader);
        kind = kinds.find(({ columns }) => columns.every((column) => placeOf(column) >= 0));
        if (!kind) parser.abort();
      },
      complete: () => resolve(),
      error: reject,
    });
  }).finally(() => stream.destroy());
}

/** Hands each row of each text file below a folder to the first kind whose columns the file has. */
export async function readFolder(folder: string, kinds: FileKind[]): Promise<void> {
  const files = await readdir(folder, { recursive: true, withFileTypes: true }).catch(() => {
    throw new OperatorError(`${folder} is not a folder that can be read. Unzip the release first.`);
  });
  const tables = files.filter((file) => !file.isDirectory() && /\.(csv|tsv|txt)$/i.test(file.name));
  for (const path of tables.map((file) => join(file.parentPath, file.name)).sort())
    await readFile(path, kinds);
}
