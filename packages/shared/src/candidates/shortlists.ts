import { z } from 'zod';
import { instant, line, prose } from '../core';
import { candidateCriteria, describeCandidateCriteria } from './criteria';

export const MAX_CANDIDATE_LISTS = 100;
export const MAX_CANDIDATE_SEARCHES = 20;
export const MAX_CANDIDATE_NOTE_LENGTH = 2000;

export const candidateListInput = z.object({ name: line(1, 60) });

export const candidateList = z.object({ id: z.string(), orgId: z.string(), name: z.string(), size: z.int() });
export type CandidateList = z.output<typeof candidateList>;

export const candidateNoteInput = z.object({ text: prose(1, MAX_CANDIDATE_NOTE_LENGTH) });

export const candidateNote = z.object({
  id: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  text: z.string(),
  createdAt: instant,
});

export const candidateSearchInput = z.object({
  criteria: candidateCriteria.refine(
    (criteria) => describeCandidateCriteria(criteria) !== '',
    'Type some words or choose a filter first.',
  ),
});

export const candidateSearch = z.object({
  id: z.string(),
  orgId: z.string(),
  criteria: candidateCriteria,
  /** Whether the admin who saved it is told of new matches. */
  alerts: z.boolean(),
  createdAt: instant,
});
export type CandidateSearch = z.output<typeof candidateSearch>;
