import type { Criterion } from '@rung/shared/matching';
import type { ComponentProps, ReactElement } from 'react';
import { Chip, ChipRow, Text } from '@/components/kit';
import { CRITERION_LOOKS } from '@/components/matching/match-parts';

type Reason = ComponentProps<typeof Chip>;

/** A missing must-have comes first, so that it is never among those left out. */
export function reasonsFrom(criteria: Criterion[]): Reason[] {
  const isGap = ({ kind, state }: Criterion): boolean => kind === 'must' && state === 'missing';
  return [...criteria.filter(isGap), ...criteria.filter((criterion) => !isGap(criterion))].map(
    ({ label, state }) => ({
      label: state === 'missing' ? `Missing: ${label}` : label,
      ...CRITERION_LOOKS[state],
    }),
  );
}

export function ReasonChips({ reasons, most }: { reasons: Reason[]; most: number }): ReactElement | null {
  if (reasons.length === 0) return null;
  return (
    <ChipRow>
      {reasons.slice(0, most).map((reason, place) => (
        <Chip key={place} {...reason} />
      ))}
      {reasons.length > most && <Text variant="small">+{reasons.length - most}</Text>}
    </ChipRow>
  );
}
