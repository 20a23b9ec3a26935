import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLargeText } from '@/lib/theme';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import type { Tone } from './tones';

interface StatTileProps {
  label: string;
  value: string | number;
  icon?: IconName;
  tone?: Tone;
  hint?: string;
  onPress?: () => void;
}

/** The least width of a tile of figures: three to a phone's row, or two when its text is large. */
export function useTileWidth(): string {
  return useLargeText() ? 'min-w-40' : 'min-w-24';
}

/** Put several in a `flex-row flex-wrap gap-2` view, and they share the width. */
export function StatTile({
  label,
  value,
  icon,
  tone = 'accent',
  hint,
  onPress,
}: StatTileProps): ReactElement {
  const figure = typeof value === 'number' ? value.toLocaleString('en-US') : value;
  return (
    <Card flush className={`flex-1 ${useTileWidth()}`} onPress={onPress} label={`${label}: ${figure}`}>
      <View className="gap-0.5 p-3">
        <View className="flex-row items-center justify-between gap-1">
          <Text variant="title" className="shrink">
            {figure}
          </Text>
          {icon && <Icon name={icon} size={18} tone={tone} />}
        </View>
        <Text variant="small">{label}</Text>
        {hint ? (
          <Text variant="small" tone={tone}>
            {hint}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}
