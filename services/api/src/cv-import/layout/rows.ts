import { findDates } from './dates';
import { type Line, lineOf, textOf, wordCount } from './line';

/** A piece of text where a PDF draws it. `y` is its baseline, from the top. */
export interface Run {
  text: string;
  x: number;
  y: number;
  right: number;
  size: number;
  font: string;
}

export interface Page {
  width: number;
  runs: Run[];
}

// Distances are in font sizes.
const SAME_ROW = 0.45;
const WORD_GAP = 0.15;
const CELL_GAP = 0.95;
const WRAPPED_LINE_STEP = 1.75;
const LETTER_WIDTH = 0.6;

const PAGE_FURNITURE =
  /^(page )?\d{1,2}( ?(of|\/) ?\d{1,2})?$|\bpage \d{1,2} of \d{1,2}$|[·|] (r[ée]sum[ée]|curriculum vitae)(\t\d+)?$/i;

function cellsOf(row: Run[]): Run[] {
  const cells: Run[] = [];
  for (const run of row.toSorted((one, other) => one.x - other.x)) {
    const last = cells.at(-1);
    const gap = last ? (run.x - last.right) / Math.max(run.size, last.size) : Infinity;
    if (!last || gap > CELL_GAP) cells.push({ ...run });
    else {
      // A bullet is often in a font of its own, and says nothing of the text's.
      const style = /[\p{L}\d]/u.test(last.text) ? last : run;
      const text = `${last.text}${gap > WORD_GAP ? ' ' : ''}${run.text}`;
      Object.assign(last, { text, right: run.right, size: style.size, font: style.font });
    }
  }
  return cells;
}

/** The runs as rows of cells, from the top. */
export function rowsOf(runs: Run[]): Run[][] {
  const rows: Run[][] = [];
  for (const run of runs.toSorted((one, other) => one.y - other.y)) {
    const row = rows.at(-1);
    if (row?.[0] && run.y - row[0].y < SAME_ROW * Math.min(run.size, row[0].size)) row.push(run);
    else rows.push([run]);
  }
  return rows.map(cellsOf);
}

interface Placed {
  line: Line;
  last: Run;
}

function isWrapped(above: Placed, { line, last }: Placed, margin: number): boolean {
  const [before, after] = [textOf(above.line), textOf(line)];
  if (line.bullet || line.cells.length > 1 || above.line.cells.length > 1) return false;
  if (Math.abs(line.size - above.line.size) > 0.3 || last.y - above.last.y > WRAPPED_LINE_STEP * line.size)
    return false;
  if (findDates(after)?.isRange || (!above.line.bullet && findDates(before)?.isRange)) return false;
  if (/^\p{Ll}+\b(?![.@]\w)/u.test(after) && wordCount(before) > 2) return true;
  if (above.line.bullet ? last.x < above.last.x + 2 : line.font !== above.line.font) return false;
  const firstWord = ((after.split(' ')[0] ?? '').length + 1) * LETTER_WIDTH * line.size;
  return (
    wordCount(before) > 3 &&
    above.last.right + firstWord > margin &&
    (above.line.bullet || !before.endsWith('.'))
  );
}

/** The lines of one column, whose text may run as far right as `margin`. */
export function linesIn(runs: Run[], margin: number): Line[] {
  const lines: Line[] = [];
  let above: Placed | undefined;
  for (const row of rowsOf(runs)) {
    const last = row.at(-1);
    const lead = row.find(({ text }) => /[\p{L}\d]/u.test(text));
    const line = lead && lineOf(row, lead);
    if (!line || !last || PAGE_FURNITURE.test(textOf(line))) continue;
    const continued = above && isWrapped(above, { line, last }, margin) ? above.line.cells[0] : undefined;
    if (above && continued) {
      continued.text += `${/\p{L}-$/u.test(continued.text) ? '' : ' '}${textOf(line)}`;
      above.last = { ...last, x: above.last.x };
    } else {
      lines.push(line);
      above = { line, last: { ...last, x: row[0]?.x ?? last.x } };
    }
  }
  return lines;
}
