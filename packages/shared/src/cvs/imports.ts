import { z } from 'zod';
import { prose, recordId } from '../core';
import { entry, entryInput, MAX_ENTRIES_PER_FIELD, memberChanges } from '../profiles';

const MEGABYTE = 1024 * 1024;

export const CV_IMPORT_LIMITS = {
  /** LinkedIn's archive may be this large; a CV has the limit of any document. */
  archiveBytes: 50 * MEGABYTE,
  unpackedBytes: 60 * MEGABYTE,
  pages: 20,
  seconds: 30,
  entries: MAX_ENTRIES_PER_FIELD,
};

/** How much of an entry's description is read to choose its fields. */
export const SORTED_TEXT = 500;

/** The refusals after which a file is still worth keeping as a CV. */
export const UNREADABLE_CV_CODES = ['cv_scanned', 'cv_locked', 'cv_damaged', 'cv_too_long'] as const;
export type UnreadableCvCode = (typeof UNREADABLE_CV_CODES)[number];

export const readEntry = entry.pick({
  kind: true,
  title: true,
  organization: true,
  startDate: true,
  endDate: true,
  description: true,
});
export type ReadEntry = z.output<typeof readEntry>;

export const readDetails = z
  .object({
    displayName: z.string(),
    headline: z.string(),
    location: z.string(),
    summary: z.string(),
    phone: z.string(),
    contactEmail: z.string(),
  })
  .partial();
export type ReadDetails = z.output<typeof readDetails>;

export const profilePreview = z.object({
  details: readDetails,
  entries: z.array(
    readEntry.extend({
      /** The field that already holds this entry, or one much like it. */
      foundInFieldId: z.string().nullable(),
    }),
  ),
  /** What was missing, shortened or left out. */
  notes: z.array(z.string()),
});
export type ProfilePreview = z.output<typeof profilePreview>;

const sortedEntry = z.object({
  kind: entryInput.shape.kind,
  title: entryInput.shape.title,
  description: prose(0, SORTED_TEXT).optional(),
});
export type SortedEntry = z.output<typeof sortedEntry>;
export const entriesToSort = z.object({ entries: z.array(sortedEntry).max(CV_IMPORT_LIMITS.entries) });

export const reviewedImport = z.object({
  details: memberChanges.default({}),
  entries: z.array(entryInput.safeExtend({ fieldId: recordId })).max(CV_IMPORT_LIMITS.entries),
});
export type ReviewedImport = z.output<typeof reviewedImport>;
