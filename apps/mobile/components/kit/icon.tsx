import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette, type ColorToken } from '@/lib/theme';
import { Text } from './text';
import { TONE_TINTS, type Tone } from './tones';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Always decorative: the words beside it, or the label of its button, carry the meaning. */
export function Icon({
  name,
  size = 20,
  tone = 'muted',
}: {
  name: IconName;
  size?: number;
  tone?: ColorToken;
}): ReactElement {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden selectable={false} />;
}

export function IconTile({
  name,
  tone = 'accent',
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return (
    <View
      className={`items-center justify-center ${TONE_TINTS[tone]}`}
      style={{ width: size, height: size, borderRadius: size * 0.32 }}
    >
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}

const badgeFigure = (count: number): string => (count > 99 ? '99+' : String(count));
const unreadWords = (count: number): string => `${badgeFigure(count)} unread`;

export function CountBadge({
  count,
  className = '',
}: {
  count: number | undefined;
  className?: string;
}): ReactElement | null {
  if (!count) return null;
  return (
    <View
      role="img"
      aria-label={unreadWords(count)}
      className={`min-w-[18px] items-center rounded-full bg-danger px-1 py-px ${className}`}
    >
      <Text variant="small" weight="bold" tone="on-accent" maxFontSizeMultiplier={1.2}>
        {badgeFigure(count)}
      </Text>
    </View>
  );
}

export function labelWithBadge(label: string, count: number | undefined): string {
  return count ? `${label}, ${unreadWords(count)}` : label;
}
