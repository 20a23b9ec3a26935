import type { Response } from 'express';
import Papa from 'papaparse';

// A spreadsheet runs a cell that starts like this, so it is written behind an apostrophe.
// Text that already has apostrophes there gets one more, which keeps the guard reversible.
const FORMULA_START = /^'*[=+\-@\t\r]/;

export function withoutFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}

type Value = string | number | boolean | Date | null;

/** CSV that a spreadsheet opens with its accents and no formulas, and that `readTable` reads back unchanged. */
export function writeCsv(header: string[], rows: Value[][]): string {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_START })}\r\n`;
}

export function sendCsv(response: Response, fileName: string, csv: string): void {
  response.attachment(fileName).type('text/csv').send(csv);
}
