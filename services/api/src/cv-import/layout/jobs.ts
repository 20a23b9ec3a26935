import type { FoundEntry } from '../found-profile';
import { namesRole } from './cues';
import { findDates, type FoundDates, UNFINISHED_RANGE } from './dates';
import { jobNames } from './job-names';
import { describe, isProse, type Line, textOf, wordCount } from './line';
import { phrasesOf } from './phrases';

const MAX_HEADING_WORDS = 18;
const MAX_LINES_ABOVE = 3;
const MAX_LINES_BELOW = 2;
const INDENT = 4;

/** The line that holds a job's dates, around which its heading is found. */
interface Anchor {
  at: number;
  dates: FoundDates;
  /** The rest of the line, apart from any sentence that follows the dates. */
  heading: string;
  sentence: string;
  x: number;
}

/** Joins two lines cell by cell where a range of dates has wrapped, and the title beside it with it. */
function joinWrappedDates(lines: Line[]): Line[] {
  const joined: Line[] = [];
  for (const line of lines) {
    const above = joined.at(-1);
    const wrapped = above?.cells.findIndex(({ text }) => UNFINISHED_RANGE.test(text)) ?? -1;
    if (!above || wrapped < 0 || line.bullet) {
      joined.push({ ...line, cells: line.cells.map((cell) => ({ ...cell })) });
      continue;
    }
    for (const { text, x } of line.cells) {
      const nearest = above.cells.findLast((cell) => cell.x <= x + INDENT) ?? above.cells[0];
      if (nearest) nearest.text += ` ${text}`;
    }
  }
  return joined;
}

function anchorOf(line: Line, at: number): Anchor[] {
  const dates = findDates(textOf(line));
  if (!dates) return [];
  const { before, after, isRange } = dates;
  const sentence = isProse(after) ? after : '';
  const heading = [before, sentence ? '' : after].filter(Boolean).join('\t');
  const standsApart = line.cells.length > 1 && !sentence;
  if (wordCount(heading) > MAX_HEADING_WORDS || (isProse(before) && !standsApart)) return [];
  if (line.bullet && !(isRange && namesRole(heading))) return [];
  const setOff = /[\t|·•,(–—-] ?[^\t|·•,(–—-]{4,15}$/.test(
    textOf(line).slice(0, textOf(line).length - after.length + 1),
  );
  if (!isRange && (sentence || (before !== '' && !setOff))) return [];
  const x = (line.cells.find(({ text }) => findDates(text)?.before !== '') ?? line.cells[0])?.x ?? 0;
  return [{ at, dates, heading, sentence, x }];
}

function mayHeadJob(line: Line | undefined): line is Line {
  if (!line || line.bullet) return false;
  const text = textOf(line);
  return (
    !isProse(text) && wordCount(text) <= MAX_HEADING_WORDS && !/^\p{Ll}+ |:$|^[\p{L} ]+: .*,/u.test(text)
  );
}

function startOf(line: Line | undefined): number {
  return line?.cells[0]?.x ?? 0;
}

function isIndented(line: Line | undefined, { x, heading }: Anchor): boolean {
  return heading !== '' && startOf(line) > x + INDENT;
}

/**
 * Where each job's heading begins. The first job shows how many lines this CV puts above the dates, and an
 * indented line above those ends the list of the job before.
 */
function headingStarts(lines: Line[], anchors: Anchor[]): number[] {
  let usual: number | undefined;
  return anchors.map((anchor, place) => {
    const floor = (anchors[place - 1]?.at ?? -1) + 1;
    let start = anchor.at;
    while (
      start > floor &&
      anchor.at - start < MAX_LINES_ABOVE &&
      mayHeadJob(lines[start - 1]) &&
      !isIndented(lines[start - 1], anchor) &&
      !(anchor.at - start === usual && startOf(lines[start - 1]) > startOf(lines[start]) + INDENT)
    )
      start -= 1;
    usual ??= anchor.at - start;
    const afterDescription = start > floor && (usual > 0 || startOf(lines[start]) < anchor.x - INDENT);
    return afterDescription ? start : Math.max(start, anchor.at - usual);
  });
}

/** Takes lines from below the dates for as long as the title or the employer is missing, or they only name a place. */
function headingEnd(lines: Line[], anchor: Anchor, above: string[], limit: number): number {
  const heading = [...above, anchor.heading];
  let end = anchor.at + 1;
  for (; end < limit && end - anchor.at <= MAX_LINES_BELOW; end += 1) {
    const line = lines[end];
    if (!mayHeadJob(line)) break;
    const onlyPlace = phrasesOf(textOf(line)).length === 0;
    const phrases = heading.flatMap((text) => phrasesOf(text));
    const complete = phrases.length > 1 && phrases.some(namesRole);
    if (!onlyPlace && (complete || (isIndented(line, anchor) && jobNames(heading)?.organization))) break;
    heading.push(textOf(line));
  }
  return end;
}

/** The jobs of one section. With `rangesOnly`, for text under no heading of work, a single date is not enough. */
export function readJobs(given: Line[], { rangesOnly = false } = {}): FoundEntry[] {
  const lines = joinWrappedDates(given);
  const anchors = lines.flatMap(anchorOf).filter(({ dates }) => dates.isRange || !rangesOnly);
  const starts = headingStarts(lines, anchors);
  // An employer named once, above several roles.
  let banner: string | undefined;

  return anchors.flatMap((anchor, place): FoundEntry[] => {
    const next = starts[place + 1] ?? lines.length;
    const above = lines.slice(starts[place], anchor.at).map(textOf);
    const end = headingEnd(lines, anchor, above, next);
    const below = lines.slice(anchor.at + 1, end).map(textOf);
    const heading = [...above, anchor.heading, ...below];
    const own = jobNames(heading);
    const phrases = heading.flatMap((text) => phrasesOf(text));
    const underBanner = banner && phrases.length === 1 && (above.length === 0 || !own?.organization);
    const names = underBanner ? jobNames([banner ?? '', ...heading]) : own;
    if (!names) return [];

    const { start, end: ended, isRange } = anchor.dates;
    const body = lines.slice(end, next);
    const employerOnly =
      !names.organization && !namesRole(names.title) && body.length === 0 && place + 1 < anchors.length;
    if (employerOnly && (anchors[place + 1]?.dates.start ?? '') >= start) {
      banner = names.title;
      return [];
    }
    if (!underBanner)
      banner = phrasesOf(above[0] ?? '')[0] === names.organization ? names.organization : undefined;
    const description = [
      anchor.sentence,
      describe(body.map((line) => ({ ...line, bullet: line.bullet || isIndented(line, anchor) }))),
    ].join('\n');
    return [
      { kind: 'experience', ...names, startDate: start, endDate: isRange ? ended : start, description },
    ];
  });
}
