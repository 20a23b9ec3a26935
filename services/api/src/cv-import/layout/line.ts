/** Text with a wide gap or a tab on each side. */
export interface Cell {
  text: string;
  x: number;
}

/** A line of a CV, or a paragraph with its wrapped lines joined, whatever kind of file it came from. */
export interface Line {
  cells: Cell[];
  size: number;
  /** Only ever compared: two lines are in the same font or they are not. */
  font: string;
  bullet: boolean;
}

const BULLET = /^(?:[•●○◦▪■□‣▸►➢➤✓✔❖◆·\p{Co}]\s*|[-–*o]\s+|[-–*o]$|-(?=\p{L}))/u;
const ICON = /[\p{Co}\p{Cf}\p{Cc}]/gu;
const MAX_LINE_LENGTH = 5000;
const MINOR_WORDS = new Set(
  'a an and at de der des du en et for in la of on the to und van von with'.split(' '),
);
const ENDS_IN_ABBREVIATION = /(\b(inc|corp|co|ltd|llc|plc|jr|sr|univ|dept|hons)|\.\p{L}{1,2})\.$/iu;

export function lineOf(given: Cell[], { size, font }: Pick<Line, 'size' | 'font'>): Line | undefined {
  const filled = given.filter(({ text }) => text.trim() !== '');
  const bullet = BULLET.test(filled[0]?.text.trim() ?? '');
  const cells = filled
    .map(({ text, x }, index) => {
      const bare = index === 0 ? text.trim().replace(BULLET, '') : text;
      const plain = bare.slice(0, MAX_LINE_LENGTH).replace(/\s+/g, ' ').replace(ICON, '');
      return { text: plain.replace(/[ﬀ-ﬆ]/g, (ligature) => ligature.normalize('NFKC')).trim(), x };
    })
    .filter(({ text }) => text !== '');
  return cells.length > 0 ? { cells, size, font, bullet } : undefined;
}

/** Its cells, with a tab between them. */
export function textOf(line: Line): string {
  return line.cells.map(({ text }) => text).join('\t');
}

export function wordCount(text: string): number {
  return text.split(/\s+/).filter((word) => /[\p{L}\d]/u.test(word)).length;
}

export function styleOf({ size, font }: Line): string {
  return `${font}/${Math.round(size * 2)}`;
}

/** A sentence, as against a title or a name, which are short and mostly capitalised. */
export function isProse(text: string): boolean {
  const words = text.split(/\s+/).filter((word) => /^\p{L}/u.test(word) && !MINOR_WORDS.has(word));
  const lower = words.filter((word) => !/\p{Lu}/u.test(word) && /\p{Ll}/u.test(word)).length;
  if (/[.!]$/.test(text) && !ENDS_IN_ABBREVIATION.test(text) && lower > 0) return true;
  return lower >= 4 && lower / words.length > 0.5;
}

export function describe(lines: Line[]): string {
  return lines.map((line) => `${line.bullet ? '• ' : ''}${textOf(line).replaceAll('\t', ' ')}`).join('\n');
}

/** "J O R D A N" as "JORDAN". */
export function unspaced(text: string): string {
  const pieces = text.split(' ');
  const spacedOut =
    pieces.length >= 3 && pieces.filter((piece) => piece.length === 1).length > pieces.length / 2;
  return spacedOut ? pieces.join('') : text;
}
