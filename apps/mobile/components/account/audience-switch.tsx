import { AUDIENCES } from '@rung/shared/profiles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { switchAudience, useMember } from '@/lib/session';
import { ChipRow, ChoiceChip } from '../kit';
import { AUDIENCE_CHOICES } from './audiences';

export function AudienceSwitch(): ReactElement {
  const { audience } = useMember();
  return (
    <View role="radiogroup" aria-label="I am here to">
      <ChipRow>
        {AUDIENCES.map((value) => (
          <ChoiceChip
            key={value}
            role="radio"
            label={AUDIENCE_CHOICES[value].label}
            selected={value === audience}
            onPress={() => void switchAudience(value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
