import { z } from 'zod';
import { line, nameList, queryFlag, queryNumber } from '../core';
import { searchText } from '../search';

export const MAX_SKILL_FILTERS = 10;
/** The steps that the years filter offers. Any other number works too. */
export const YEAR_STEPS = [1, 3, 5, 10] as const;
/** Filters are counted among this many matches. */
export const MAX_COUNTED_CANDIDATES = 1000;

const skills = nameList(MAX_SKILL_FILTERS, 200);

export const candidateCriteria = z
  .object({
    /** Words to find, with "quoted phrases", OR, and a minus or NOT before what to leave out. */
    q: searchText,
    field: line(0, 100),
    /** Repeat it to ask for several skills at once. */
    skill: z
      .union([z.string(), z.array(z.string())])
      .transform((names) => [names].flat().filter(Boolean))
      .pipe(skills),
    location: line(0, 200),
    minYears: queryNumber(0, 60),
    openToWork: queryFlag,
  })
  .partial();
export type CandidateCriteria = z.output<typeof candidateCriteria>;

/** "triage · Nursing · 5+ years"; empty when nothing is asked for. */
export function describeCandidateCriteria(criteria: CandidateCriteria): string {
  const { q, field, skill = [], location, minYears, openToWork } = criteria;
  return [q, field, ...skill, location, minYears && `${minYears}+ years`, openToWork && 'Open to work']
    .filter(Boolean)
    .join(' · ');
}

const countedValues = z.array(z.object({ value: z.string(), count: z.int() }));

export const candidateCounts = z.object({
  total: z.int(),
  /** When false there are more matches than were counted, so each count is a minimum. */
  complete: z.boolean(),
  fields: countedValues,
  skills: countedValues,
  locations: countedValues,
  years: z.array(z.object({ minYears: z.int(), count: z.int() })),
  openToWork: z.int(),
  /** Whether the organization is verified and has an open vacancy, as it must to see who is open to work. */
  seesOpenToWork: z.boolean(),
});
export type CandidateCounts = z.output<typeof candidateCounts>;
