import {
  type Criterion,
  CRITERION_STATE_LABELS,
  type CriterionKind,
  type CriterionState,
  FIT_LABELS,
  type FitLevel,
  type Match,
} from '@rung/shared/matching';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, StatusPill, Text, type IconName, type Tone } from '../kit';

export const CRITERION_LOOKS: Record<CriterionState, { icon: IconName; tone: Tone }> = {
  met: { icon: 'checkmark-circle', tone: 'success' },
  related: { icon: 'swap-horizontal', tone: 'info' },
  missing: { icon: 'close-circle-outline', tone: 'muted' },
};
const FIT_TONES: Record<FitLevel, Tone> = {
  strong: 'success',
  good: 'info',
  partial: 'warning',
  slight: 'muted',
};
const SKILL_HEADINGS: Partial<Record<CriterionKind, string>> = {
  must: 'Must have',
  nice: 'Nice to have',
  mentioned: 'Named in the ad',
  typical: 'Usual for this title',
};

export function MatchPill({ match }: { match: Match }): ReactElement {
  return <StatusPill label={FIT_LABELS[match.level]} tone={FIT_TONES[match.level]} />;
}

/** "Met by Senior Civil Engineer", or only "Met" where the entry would repeat what is asked. */
function describeState({ kind, label, state, evidence, through }: Criterion): string {
  const word = CRITERION_STATE_LABELS[state];
  if (through) return `${word} through the job's field ${through}, by ${evidence}`;
  if (!evidence || evidence.toLowerCase() === label.toLowerCase()) return word;
  if (kind === 'years') return `${word}: ${evidence}`;
  return `${word} ${state === 'met' ? 'by' : 'to'} ${evidence}`;
}

interface MatchCriteriaProps {
  criteria: Criterion[];
  /** Something to do about a criterion, shown beside it. */
  actionFor?: (criterion: Criterion) => ReactNode;
}

export function MatchCriteria({ criteria, actionFor }: MatchCriteriaProps): ReactElement {
  return (
    <View className="gap-2">
      {criteria.map((criterion, place) => {
        const { kind, label, state } = criterion;
        const heading = kind !== criteria[place - 1]?.kind && SKILL_HEADINGS[kind];
        return (
          <View key={place} className="gap-1">
            {heading ? (
              <Text variant="label" tone="muted" className="mt-1">
                {heading}
              </Text>
            ) : null}
            <View className="flex-row items-center gap-2">
              <Icon name={CRITERION_LOOKS[state].icon} tone={CRITERION_LOOKS[state].tone} />
              <View className="flex-1">
                <Text variant="strong">{label}</Text>
                <Text variant="caption">{describeState(criterion)}</Text>
              </View>
              {actionFor?.(criterion)}
            </View>
          </View>
        );
      })}
    </View>
  );
}
