import { z } from 'zod';
import { line, recordId, route } from '../core';
import { vacancyContent } from '../vacancies';

/** The parts of a vacancy that matching reads, as they stand in the editor. */
export const adDraft = vacancyContent
  .pick({
    description: true,
    requirements: true,
    fieldTags: true,
    mustHave: true,
    niceToHave: true,
    minYears: true,
  })
  .extend({ title: line(0, 200).default('') });
export type AdDraft = z.output<typeof adDraft>;

export const proposal = z.object({
  mustHave: z.array(z.string()),
  niceToHave: z.array(z.string()),
  minYears: z.number().nullable(),
  /** Usual for the title, though the ad does not name them. */
  typical: z.array(z.string()),
});
export type Proposal = z.output<typeof proposal>;

export const fitCounts = z.object({ strong: z.int(), good: z.int(), partial: z.int() });
export type FitCounts = z.output<typeof fitCounts>;

export const skillDemand = z.object({
  /** How many open vacancies near the field were read. */
  vacancyCount: z.int(),
  skills: z.array(z.object({ name: z.string(), count: z.int(), shown: z.boolean() })),
});
export type SkillDemand = z.output<typeof skillDemand>;

export const matchingRoutes = {
  propose: route({
    method: 'POST',
    path: '/vacancies/proposals',
    summary: "Skills and minimum years proposed from an ad's text. It saves nothing",
    access: 'member',
    body: adDraft,
    response: proposal,
  }),
  countFits: route({
    method: 'POST',
    path: '/vacancies/fit-counts',
    summary: 'How many discoverable members fit a draft. It saves nothing',
    access: 'admin',
    body: adDraft.extend({ orgId: recordId }),
    response: fitCounts,
    ownTransactions: true,
  }),
  skillDemand: route({
    method: 'GET',
    path: '/me/fields/:id/skill-demand',
    summary: 'The skills most asked for in open vacancies near one of your fields',
    access: 'owner',
    response: skillDemand,
  }),
};
