import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSocketStatus } from '@/lib/live';
import { Icon, Text } from '../kit';

export function ReconnectingNote(): ReactElement | null {
  if (useSocketStatus() !== 'reconnecting') return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-1.5">
      <Icon name="sync" size={14} tone="warning" />
      <Text variant="label" tone="warning">
        Reconnecting
      </Text>
    </View>
  );
}
