import { z } from 'zod';

export const FIT_LEVELS = ['strong', 'good', 'partial', 'slight'] as const;
export type FitLevel = (typeof FIT_LEVELS)[number];

export const FIT_LABELS: Record<FitLevel, string> = {
  strong: 'Strong fit',
  good: 'Good fit',
  partial: 'Partial fit',
  slight: 'Little overlap',
};

/** The least score that earns each word. */
export const FIT_SCORES: Record<FitLevel, number> = { strong: 0.7, good: 0.5, partial: 0.12, slight: 0 };

export function fitLevel(score: number): FitLevel {
  return FIT_LEVELS.find((level) => score >= FIT_SCORES[level]) ?? 'slight';
}

export const CRITERION_STATES = ['met', 'related', 'missing'] as const;
export type CriterionState = (typeof CRITERION_STATES)[number];

export const CRITERION_STATE_LABELS: Record<CriterionState, string> = {
  met: 'Met',
  related: 'Related',
  missing: 'Missing',
};

/** A vacancy that lists no skills is measured by those its ad `mentioned`, or else by those `typical` of its title. */
export const CRITERION_KINDS = ['role', 'years', 'must', 'nice', 'mentioned', 'typical'] as const;
export type CriterionKind = (typeof CRITERION_KINDS)[number];

export const criterion = z.object({
  kind: z.enum(CRITERION_KINDS),
  /** For a skill, the vacancy's own spelling. */
  label: z.string(),
  state: z.enum(CRITERION_STATES),
  /** The title of the profile entry that shows it, the field's name, or the years counted. */
  evidence: z.string().nullable(),
  /** The vacancy's field tag that ties a role to its evidence, when the titles have little in common. */
  through: z.string().optional(),
});
export type Criterion = z.output<typeof criterion>;

export const match = z.object({
  /** From 0 to 1, for ordering. People are shown the level. */
  score: z.number(),
  level: z.enum(FIT_LEVELS),
  criteria: z.array(criterion),
});
export type Match = z.output<typeof match>;

export const fieldMatch = match.extend({ fieldId: z.string(), fieldName: z.string() });
export type FieldMatch = z.output<typeof fieldMatch>;

export function isSkill({ kind }: Criterion): boolean {
  return kind !== 'role' && kind !== 'years';
}
