import { cleanLine } from '@rung/shared/core';
import { invalid } from '../platform/http/refusals';
import type { Cell, Sheet } from './read-sheets';

export interface ColumnRule {
  label: string;
  /** Headers that mean this field, the likeliest first. Its own name and label are tried after them. */
  names: string[];
  required?: boolean;
  /** Takes every column with one of the names, not only the first. */
  gathers?: boolean;
  /** Read when the file has it, and otherwise not offered for mapping. */
  rare?: boolean;
}
export type ColumnRules<Field extends string> = Record<Field, ColumnRule>;

/** The places of each field's columns. */
export type Places<Field extends string> = Record<Field, number[]>;

export const MAX_ROWS_ABOVE_HEADER = 30;
const MAX_COLUMNS = 200;
const MAX_HEADER_LENGTH = 120;

/** `Job Title`, `job_title` and `JobTitle` are one name. */
function keyOf(name: Cell): string {
  return String(name)
    .slice(0, MAX_HEADER_LENGTH)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function keysOf(field: string, { names, label }: ColumnRule): string[] {
  return [...new Set([...names, label, field].map(keyOf))];
}

function splitMapping(mapping: string): [field: string, column: string] {
  const at = mapping.indexOf('=');
  return [mapping.slice(0, at).trim(), cleanLine(mapping.slice(at + 1))];
}

/** The row, of any sheet, with the most names that we know; failing that, the first of the widest. */
export function findHeader(
  sheets: Sheet[],
  rules: ColumnRules<string>,
  map: string[],
): { sheet: Sheet; at: number } | undefined {
  const known = new Set([
    ...Object.entries(rules).flatMap(([field, rule]) => keysOf(field, rule)),
    ...map.map((mapping) => keyOf(splitMapping(mapping)[1])),
  ]);
  // One familiar word is as likely to be a value, such as "Remote", as a header.
  const enough = Math.min(2, Object.keys(rules).length);
  const candidates = sheets.flatMap((sheet) =>
    sheet.slice(0, MAX_ROWS_ABOVE_HEADER).map((cells, at) => {
      const keys = new Set(cells.slice(0, MAX_COLUMNS).map(keyOf).filter(Boolean));
      const recognised = [...keys].filter((key) => known.has(key)).length;
      return { sheet, at, recognised: recognised >= enough ? recognised : 0, width: keys.size };
    }),
  );
  const widest = Math.max(...candidates.map(({ width }) => width));
  const wide = (width: number): number => Number(width > widest / 2);
  return candidates
    .filter(({ width }) => width > 0)
    .sort((a, b) => b.recognised - a.recognised || wide(b.width) - wide(a.width))[0];
}

/** A distinct name for every column, so that a mapping can name any of them. */
export function nameColumns(header: Cell[]): string[] {
  const names = header
    .slice(0, MAX_COLUMNS)
    .map((cell) => cleanLine(String(cell).slice(0, MAX_HEADER_LENGTH)));
  return names.map((name, place) =>
    name && names.indexOf(name) === place ? name : `${name} (column ${place + 1})`.trim(),
  );
}

/** A person's mapping comes first. The other fields are found by name among the columns that it leaves. */
export function findColumns<Field extends string>(
  columns: string[],
  rules: ColumnRules<Field>,
  map: string[],
): Places<Field> {
  const fields = Object.keys(rules) as Field[];
  const columnKeys = columns.map(keyOf);
  const places: Partial<Places<Field>> = {};

  for (const [name, column] of map.map(splitMapping)) {
    const field = fields.find((candidate) => keyOf(candidate) === keyOf(name));
    if (!field) throw invalid('map', `There is no field "${name}". The fields are ${fields.join(', ')}.`);
    const place = columns.includes(column) ? columns.indexOf(column) : columnKeys.indexOf(keyOf(column));
    if (column && place < 0)
      throw invalid('map', `There is no column "${column}". The file has ${columns.join(', ')}.`);
    places[field] = [...(places[field] ?? []), ...(column ? [place] : [])];
  }
  for (const field of fields.filter((unmapped) => !places[unmapped])) {
    const taken = Object.values<number[] | undefined>(places).flat();
    const found = keysOf(field, rules[field])
      .map((key) => columnKeys.indexOf(key))
      .filter((place) => place >= 0 && !taken.includes(place));
    places[field] = rules[field].gathers ? found : found.slice(0, 1);
  }
  return places as Places<Field>;
}
