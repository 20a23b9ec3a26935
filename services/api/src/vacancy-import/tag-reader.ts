import { cleanLine } from '@rung/shared/core';

const MAX_LEARNED_CELLS = 300;
const MAX_CELL_LENGTH = 1000;
/** With fewer, "Data Science" beside "Data" and "Science" is more likely a name of its own. */
const MIN_RUN_TOGETHER_CELLS = 5;

/** Commas separate names, except in one like "Policy, Research & Analysis". */
export function separateNames(cell: string): string[] {
  const separator = /[;|\n]/.test(cell) || /,[^,]* &/.test(cell) ? /[;|\n]/ : ',';
  return cell.split(separator).map(cleanLine).filter(Boolean);
}

/** Cuts the known names out of a cell, the longest first. What lies between them is kept too. */
function cutOut(cell: string, known: string[]): string[] {
  const name = known.findLast((candidate) => ` ${cell} `.includes(` ${candidate} `));
  if (!name) return cell ? [cell] : [];
  const at = ` ${cell} `.indexOf(` ${name} `);
  const [before, after] = [cell.slice(0, at).trim(), cell.slice(at + name.length).trim()];
  return [...cutOut(before, known), name, ...cutOut(after, known)];
}

/**
 * Reads a column of tags. Some exports join several with only a space, as in "Health Legal Affairs";
 * those are told apart by the names that stand alone in other rows.
 */
export function tagReader(column: string[]): (cell: string) => string[] {
  const shortestFirst = [...new Set(column.map(cleanLine))]
    .filter((cell) => cell && cell.length <= MAX_CELL_LENGTH)
    .sort((a, b) => a.length - b.length)
    .slice(0, MAX_LEARNED_CELLS);
  const known: string[] = [];
  let runTogether = 0;
  for (const cell of shortestFirst) {
    const parts = cutOut(cell, known);
    if (parts.every((part) => known.includes(part))) runTogether += 1;
    else if (!parts.some((part) => part.includes(' ') && known.includes(part))) known.push(cell);
  }
  if (runTogether < MIN_RUN_TOGETHER_CELLS) return separateNames;
  return (cell) => cutOut(cleanLine(cell.slice(0, MAX_CELL_LENGTH)), known).flatMap(separateNames);
}
