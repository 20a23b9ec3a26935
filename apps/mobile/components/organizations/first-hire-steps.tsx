import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/kit';

const STEPS = ['Organization', 'Vacancy', 'Matches'] as const;

/** Where a new employer is on the way to their first matches. */
export function FirstHireSteps({ current }: { current: (typeof STEPS)[number] }): ReactElement {
  const reached = STEPS.indexOf(current);
  return (
    <View
      role="img"
      aria-label={`Step ${reached + 1} of ${STEPS.length}: ${current}`}
      className="flex-row gap-2"
    >
      {STEPS.map((step, place) => (
        <View key={step} className="flex-1 gap-1.5">
          <View className={`h-1 rounded-full ${place <= reached ? 'bg-accent' : 'bg-line'}`} />
          <Text variant="small" tone={place === reached ? 'accent' : 'muted'}>
            {place + 1}. {step}
          </Text>
        </View>
      ))}
    </View>
  );
}
