import { readFile, stat } from 'node:fs/promises';
import { counted } from '@rung/shared/core';
import type { TableChoices } from '@rung/shared/tables';
import { fileTooLarge, invalid, tooLarge } from '../platform/http/refusals';
import { type ColumnRules, findColumns, findHeader, nameColumns } from './find-columns';
import { readSheets } from './read-sheets';
import { Table } from './table';

/** A last row that only sums up the others. */
const TOTALS = /^(grand )?totals?\P{L}*$/iu;

interface TableRules<Field extends string> {
  columns: ColumnRules<Field>;
  maxBytes: number;
  maxRows: number;
}

/** Reads a CSV file or a workbook, from its path or its bytes, however it was saved. */
export async function readTable<Field extends string>(
  source: string | Uint8Array,
  { columns: rules, maxBytes, maxRows }: TableRules<Field>,
  choices: TableChoices = {},
): Promise<Table<Field>> {
  const isPath = typeof source === 'string';
  if ((isPath ? (await stat(source)).size : source.length) > maxBytes) throw fileTooLarge(maxBytes);
  const sheets = await readSheets(isPath ? await readFile(source) : source);

  const map = choices.map ?? [];
  const header = findHeader(sheets, rules, map);
  if (!header) throw invalid('file', 'This file is empty.');
  const rows = header.sheet
    .map((cells, index) => ({ number: index + 1, cells }))
    .slice(header.at + 1)
    .filter(({ cells }) => cells.some((cell) => String(cell).trim() !== ''));
  if (TOTALS.test(rows.at(-1)?.cells.join(' ').trim() ?? '')) rows.pop();
  if (rows.length > maxRows) {
    throw tooLarge(`This file has more than ${counted(maxRows, 'row')}. Split it into smaller ones.`);
  }
  const columns = nameColumns(header.sheet[header.at] ?? []);
  return new Table(rows, columns, findColumns(columns, rules, map), rules, choices);
}
