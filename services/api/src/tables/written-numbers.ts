import type { DecimalMark } from '@rung/shared/tables';
import { figureValue } from '@rung/shared/vacancies';
import type { Cell } from './read-sheets';

const MAX_LENGTH = 40;
/** A figure, perhaps with a sign, a currency on either side, and `k` for thousands. */
const AMOUNT = /^(-?)\s?(?:[A-Z]{0,3}\p{Sc}|[A-Z]{3})?\s?(\d[\d.,'’\s]*?)\s?(k)?\s?(?:\p{Sc}|[A-Z]{3})?$/iu;
const SCIENTIFIC = /^-?\d([.,]\d+)?e[+-]?\d\d?$/i;
const FIGURES: Record<DecimalMark, RegExp> = {
  point: /^(\d+|[1-9]\d{0,2}([,'’\s]\d{2,3})*[,'’\s]\d{3})(\.\d+)?$/,
  comma: /^(\d+|[1-9]\d{0,2}([.'’\s]\d{3})+)(,\d+)?$/,
};

/** The number in a cell, if it is one under this decimal mark. */
export function writtenNumber(cell: Cell, mark: DecimalMark): number | undefined {
  if (typeof cell === 'number') return cell;
  if (cell.length > MAX_LENGTH) return undefined;
  const text = cell.normalize('NFKC').trim();
  if (SCIENTIFIC.test(text)) return Number(text.replace(',', '.'));
  const [, minus, figure = '', thousands] = AMOUNT.exec(text) ?? [];
  if (!FIGURES[mark].test(figure)) return undefined;
  return figureValue(figure, mark) * (thousands ? 1000 : 1) * (minus ? -1 : 1);
}
