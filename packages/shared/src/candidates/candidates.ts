import { z } from 'zod';
import { APPLICATION_STATUSES } from '../applications';
import { instant } from '../core';
import { INVITATION_STATUSES } from '../invitations';
import { match } from '../matching';
import { memberSummary } from '../profiles';
import { EMPLOYMENT_TYPES } from '../vacancies';

export const MAX_COMPARED = 3;

/** A member as one organization sees them, under one of their fields. */
export const candidate = z.object({
  userId: z.string(),
  fieldId: z.string(),
  fieldName: z.string(),
  member: memberSummary,
  location: z.string().nullable(),
  /** Whole years of experience in the field. */
  years: z.int(),
  /** The first few that the field lists. */
  skills: z.array(z.string()),
  /** False when it is hidden from the viewer. */
  openToWork: z.boolean(),
  /** What they are looking for; null unless `openToWork`. */
  wants: z
    .object({ places: z.array(z.string()), remote: z.boolean(), types: z.array(z.enum(EMPLOYMENT_TYPES)) })
    .nullable(),
  /** Those of their wishes that the vacancy does not meet. They never change the ranking. */
  unmetWishes: z.array(z.string()),
  /** Against the vacancy when one is named, and otherwise against the words searched for. */
  match,
  /** Whether this is the viewer's first sight of them among the vacancy's matches. */
  isNew: z.boolean(),
  notAFit: z.boolean(),
  /** Their latest applications to this organization. */
  applications: z.array(
    z.object({
      id: z.string(),
      vacancyId: z.string(),
      title: z.string(),
      status: z.enum(APPLICATION_STATUSES),
      createdAt: instant,
    }),
  ),
  invitations: z.array(
    z.object({ vacancyId: z.string(), title: z.string(), status: z.enum(INVITATION_STATUSES) }),
  ),
  listIds: z.array(z.string()),
  noteCount: z.int(),
});
export type Candidate = z.output<typeof candidate>;
