import {
  type Criterion,
  CRITERION_STATE_LABELS,
  type CriterionState,
  FIT_LABELS,
  type FitLevel,
  type Match,
} from '@rung/shared/matching';
import type { ReactElement } from 'react';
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

export function MatchPill({ match }: { match: Match }): ReactElement {
  return <StatusPill label={FIT_LABELS[match.level]} tone={FIT_TONES[match.level]} />;
}

export function MatchCriteria({ criteria }: { criteria: Criterion[] }): ReactElement {
  return (
    <View className="gap-2">
      {criteria.map(({ label, state, evidence }, place) => (
        <View key={place} className="flex-row gap-2">
          <Icon name={CRITERION_LOOKS[state].icon} tone={CRITERION_LOOKS[state].tone} />
          <View className="flex-1">
            <Text variant="strong">{label}</Text>
            <Text variant="caption">
              {[CRITERION_STATE_LABELS[state], evidence].filter(Boolean).join(': ')}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
