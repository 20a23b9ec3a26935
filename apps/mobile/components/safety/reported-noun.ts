import { REPORT_TARGETS } from '@rung/shared/moderation';

/** What a member calls the thing that they report. The type comes from a link, so it may be anything. */
export function reportedNoun(targetType: string): string {
  if (targetType === 'vacancy') return 'job';
  return REPORT_TARGETS.find((known) => known === targetType) ?? 'item';
}
