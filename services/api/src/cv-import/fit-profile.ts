import { calendarDate, cleanLine, cleanText, counted, endsBeforeStart } from '@rung/shared/core';
import { CV_IMPORT_LIMITS, type ReadDetails, type ReadEntry } from '@rung/shared/cvs';
import { ENTRY_LENGTHS, MAX_HEADLINE, MAX_SUMMARY, memberChanges } from '@rung/shared/profiles';
import { identityOf } from '../profiles/entry-identity';
import type { FoundEntry, FoundProfile, ReadProfile } from './found-profile';

const QUOTED_LENGTH = 40;

function cut(text: string, limit: number): string {
  return text.length > limit ? `${cleanText(text.slice(0, limit - 1))}…` : text;
}

function shortened(text: string, limit: number, what: string, notes: string[]): string {
  if (text.length > limit) notes.push(`${what} was shortened to ${counted(limit, 'character')}.`);
  return cut(text, limit);
}

function fitEntry(found: FoundEntry, notes: string[]): ReadEntry[] {
  // An entry that names only a place of work or study is still worth reviewing.
  const title = cleanLine(found.title ?? '') || cleanLine(found.organization ?? '');
  if (!title) return [];
  const quoted = `"${cut(title, QUOTED_LENGTH)}"`;
  const fit = (part: keyof typeof ENTRY_LENGTHS, text: string): string =>
    shortened(text, ENTRY_LENGTHS[part], `The ${part} of ${quoted}`, notes);
  const dates = [found.startDate, found.endDate].map((date) => calendarDate.safeParse(date).data ?? null);
  const [first = null, second = null] = dates;
  const reversed = first !== null && second !== null && endsBeforeStart(first, second);
  if (reversed) notes.push(`The dates of ${quoted} ended before they began, and were swapped.`);
  return [
    {
      kind: found.kind,
      title: fit('title', title),
      organization: fit('organization', cleanLine(found.organization ?? '')) || null,
      startDate: reversed ? second : first,
      endDate: reversed ? first : second,
      description: fit('description', cleanText(found.description ?? '')) || null,
    },
  ];
}

function fitDetails({ headline, summary, ...others }: FoundProfile['details'], notes: string[]): ReadDetails {
  const candidates = {
    ...others,
    headline: shortened(cleanLine(headline ?? ''), MAX_HEADLINE, 'The headline', notes),
    summary: shortened(cleanText(summary ?? ''), MAX_SUMMARY, 'The summary', notes),
  };
  const details: ReadDetails = {};
  for (const key of Object.keys(candidates) as (keyof ReadDetails)[]) {
    const value = memberChanges.shape[key].safeParse(candidates[key]).data;
    if (value) details[key] = value;
  }
  return details;
}

/** Makes what was found fit to save as it is, and says what that changed. */
export function fitProfile(found: FoundProfile): ReadProfile {
  const notes = [...(found.notes ?? [])];
  const details = fitDetails(found.details, notes);
  const distinct = new Map<string, ReadEntry>();
  for (const entry of found.entries.flatMap((each) => fitEntry(each, notes))) {
    if (!distinct.has(identityOf(entry))) distinct.set(identityOf(entry), entry);
  }
  const all = [...distinct.values()];
  const limit = CV_IMPORT_LIMITS.entries;
  if (all.length > limit) {
    all.sort((one, other) => Number(one.kind === 'skill') - Number(other.kind === 'skill'));
    notes.unshift(`The file has ${counted(all.length, 'entry', 'entries')}. The first ${limit} are shown.`);
  }
  if (!all.some(({ kind }) => kind === 'experience')) notes.unshift('No work history was in the file.');
  return { details, entries: all.slice(0, limit), notes: [...new Set(notes)].slice(0, limit) };
}
