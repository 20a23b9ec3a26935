import { z } from 'zod';
import { calendarDate, clearable, endsBeforeStart, formatMonth, line, prose, recordId } from '../core';
import { mediaUrl } from '../media';

export const MAX_FIELDS = 10;
export const MAX_ENTRIES_PER_FIELD = 300;

export const ENTRY_KINDS = ['experience', 'skill', 'achievement', 'qualification', 'certificate'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const ENTRY_KIND_HEADINGS: Record<EntryKind, string> = {
  experience: 'Experience',
  skill: 'Skills',
  achievement: 'Achievements',
  qualification: 'Qualifications',
  certificate: 'Certificates',
};

export const ENTRY_LENGTHS = { title: 200, organization: 200, description: 5000 };

export const fieldName = line(1, 60);

export const entryInput = z
  .object({
    kind: z.enum(ENTRY_KINDS),
    title: line(1, ENTRY_LENGTHS.title),
    organization: clearable(line(1, ENTRY_LENGTHS.organization)),
    orgId: clearable(recordId),
    startDate: clearable(calendarDate),
    endDate: clearable(calendarDate),
    description: clearable(prose(1, ENTRY_LENGTHS.description)),
    fileUrl: clearable(mediaUrl),
  })
  .refine(({ startDate, endDate }) => !startDate || !endDate || !endsBeforeStart(startDate, endDate), {
    path: ['endDate'],
    error: 'The end cannot be before the start.',
  })
  .refine(({ kind, fileUrl }) => !fileUrl || kind === 'certificate', {
    path: ['fileUrl'],
    error: 'Only a certificate can have a file.',
  });
export type EntryInput = z.output<typeof entryInput>;

export const entry = z.object({
  id: z.string(),
  fieldId: z.string(),
  kind: z.enum(ENTRY_KINDS),
  title: z.string(),
  organization: z.string().nullable(),
  orgId: z.string().nullable(),
  startDate: z.string().nullable(),
  endDate: z.string().nullable(),
  description: z.string().nullable(),
  fileUrl: z.string().nullable(),
  order: z.int(),
});
export type Entry = z.output<typeof entry>;

export const professionalField = z.object({ id: z.string(), name: z.string(), order: z.int() });
export type ProfessionalField = z.output<typeof professionalField>;

/** Those named come first, in this order; any others keep their order after them. */
export const newOrder = z.object({ ids: z.array(recordId).min(1).max(MAX_ENTRIES_PER_FIELD) });

/** "Mar 2021 – Present", "2014 – 2017", or the one date that an entry has. */
export function formatEntryDates({
  kind,
  startDate,
  endDate,
}: Pick<Entry, 'kind' | 'startDate' | 'endDate'>): string {
  const ongoing = kind === 'experience' && startDate ? 'Present' : null;
  const ends = [startDate && formatMonth(startDate), endDate ? formatMonth(endDate) : ongoing];
  return [...new Set(ends.filter(Boolean))].join(' – ');
}
