import { z } from 'zod';
import { instant, line, recordId } from '../core';
import { mediaUrl } from '../media';
import { MAX_FIELDS } from '../profiles';

export const MAX_CVS = 20;
const MAX_CV_NAME = 200;

const cvName = line(1, MAX_CV_NAME);

export const cvInput = z.object({ url: mediaUrl, name: cvName.optional() });
export type CvInput = z.output<typeof cvInput>;

export const cvChanges = z.object({
  name: cvName.optional(),
  /** Replaces the list. A field has one default, so naming it here takes it from another CV. */
  defaultForFieldIds: z.array(recordId).max(MAX_FIELDS).optional(),
});
export type CvChanges = z.output<typeof cvChanges>;

export const savedCv = z.object({
  id: z.string(),
  name: z.string(),
  /** What an application takes as its `cvUrl`. */
  url: z.string(),
  fileName: z.string(),
  bytes: z.int(),
  defaultForFieldIds: z.array(z.string()),
  lastUsedAt: instant.nullable(),
  createdAt: instant,
});
export type SavedCv = z.output<typeof savedCv>;

/** The CV to offer with a field: its default, or else the first of the list, which is the last one used. */
export function cvForField(cvs: readonly SavedCv[], fieldId: string | undefined): SavedCv | undefined {
  return cvs.find(({ defaultForFieldIds }) => defaultForFieldIds.some((id) => id === fieldId)) ?? cvs[0];
}
