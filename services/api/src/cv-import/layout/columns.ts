import { sectionNamed } from './headings';
import type { Line } from './line';
import { linesIn, type Page, rowsOf, type Run } from './rows';

/** A clear strip between two columns, just left of `x`. */
interface Gutter {
  x: number;
  top: number;
  bottom: number;
}

const SLACK = 2;
const MIN_CELLS_A_SIDE = 3;
/** The least of the page's width that a single column's text is taken to have room for. */
const USUAL_MARGIN = 0.84;

/** The tallest stretch of the page in which no text crosses `x`. */
function gutterAt(x: number, cells: Run[]): Gutter {
  const crossings = cells.filter((cell) => cell.x < x - SLACK && cell.right > x - SLACK).map(({ y }) => y);
  const edges = [-Infinity, ...crossings, Infinity];
  const stretches = edges
    .slice(1)
    .map((bottom, at) => ({ x, top: (edges[at] ?? 0) + SLACK, bottom: bottom - SLACK }));
  const held = (gutter: Gutter): number => cells.filter((cell) => isBeside(gutter, cell)).length;
  return stretches.reduce((best, stretch) => (held(stretch) > held(best) ? stretch : best));
}

function isBeside({ top, bottom }: Gutter, { y }: Run): boolean {
  return y > top && y < bottom;
}

function sidesOf(gutter: Gutter, runs: Run[]): [left: Run[], right: Run[]] {
  const beside = runs.filter((run) => isBeside(gutter, run));
  return [beside.filter(({ x }) => x < gutter.x - SLACK), beside.filter(({ x }) => x >= gutter.x - SLACK)];
}

/** A column has headings and text of its own, which a margin of dates or of labels does not. */
function isColumn(cells: Run[]): boolean {
  const headings = cells.filter(({ text }) => sectionNamed(text)).length;
  return headings > 0 && cells.length - headings >= Math.max(MIN_CELLS_A_SIDE, headings);
}

function findGutter({ width, runs }: Page, before: Gutter | undefined): Gutter | undefined {
  const cells = rowsOf(runs).flat();
  const startsAt = (x: number): number => cells.filter((cell) => Math.abs(cell.x - x) < SLACK).length;
  const found = cells
    .filter(({ x, text }) => x > width * 0.18 && x < width * 0.8 && sectionNamed(text))
    .flatMap((heading) => cells.filter(({ x }) => x <= heading.x && x > heading.x - width * 0.06))
    .map(({ x }) => Math.floor(x))
    .filter((x, at, all) => all.indexOf(x) === at)
    .map((x) => gutterAt(x, cells))
    .filter((gutter) => sidesOf(gutter, cells).every(isColumn))
    .filter((gutter) => sidesOf(gutter, cells).flat().length > cells.length / 2)
    .sort((one, other) => startsAt(other.x) - startsAt(one.x))[0];
  if (found || !before) return found;
  // A later page may carry both columns on without a heading in either.
  const carried = gutterAt(before.x, cells);
  return sidesOf(carried, cells).flat().length > cells.length * 0.9 ? carried : undefined;
}

function rightEdge(runs: Run[]): number {
  return runs.reduce((edge, { right }) => Math.max(edge, right), 0);
}

/** The main column of every page, in reading order, and then the sidebar, which is empty if there is none. */
export function columnsOf(pages: Page[]): Line[][] {
  const main: Line[] = [];
  const sidebar: Line[] = [];
  let gutter: Gutter | undefined;
  for (const page of pages) {
    const margin = Math.max(rightEdge(page.runs), page.width * USUAL_MARGIN);
    gutter = findGutter(page, gutter);
    if (!gutter) {
      main.push(...linesIn(page.runs, margin));
      continue;
    }
    const { x, top, bottom } = gutter;
    const [leftRuns, rightRuns] = sidesOf(gutter, page.runs);
    const [left, right] = [linesIn(leftRuns, rightEdge(leftRuns)), linesIn(rightRuns, margin)];
    const [wide, narrow] = x > page.width / 2 ? [left, right] : [right, left];
    const across = (within: (y: number) => boolean): Line[] =>
      linesIn(
        page.runs.filter(({ y }) => within(y)),
        margin,
      );
    main.push(...across((y) => y <= top), ...wide, ...across((y) => y >= bottom));
    sidebar.push(...narrow);
  }
  return [main, sidebar];
}
