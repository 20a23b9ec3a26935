import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/kit';

/** The tick beside an organization's name, where there is no room for the word. */
export function VerifiedMark({ verified }: { verified: boolean }): ReactElement | null {
  if (!verified) return null;
  return (
    <View role="img" aria-label="Verified">
      <Icon name="checkmark-circle" size={15} tone="info" />
    </View>
  );
}
