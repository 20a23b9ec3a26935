import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { CARD_SHADOW } from '@/lib/theme';
import { Text } from './text';
import { TONE_FILLS, type Tone } from './tones';

type CardProps = {
  children: ReactNode;
  stripe?: Tone;
  /** Under a hairline. A pressable card's buttons go here or in `corner`, never among its children. */
  footer?: ReactNode;
  /** Laid over the top right corner, such as a Save button. Leave room for it with `pr-10`. */
  corner?: ReactNode;
  /** Marks the card whose detail is showing beside the list. */
  selected?: boolean;
  /** No padding, for rows that run from edge to edge. */
  flush?: boolean;
  className?: string;
} & ({ onPress: (() => void) | undefined; label: string } | { onPress?: undefined; label?: string });

export function Card({
  children,
  stripe,
  footer,
  corner,
  selected,
  flush,
  onPress,
  label,
  className = '',
}: CardProps): ReactElement {
  const body = flush ? 'grow' : 'grow gap-2 p-4';
  return (
    <View
      style={CARD_SHADOW}
      className={`overflow-hidden rounded-lg border bg-card ${selected ? 'border-accent' : 'border-line'} ${className}`}
    >
      {stripe && <View className={`h-[3px] ${TONE_FILLS[stripe]}`} />}
      <View className={body}>
        {/* Laid over the content, not around it: a screen reader skips whatever is inside a labelled button. */}
        {onPress && (
          <Pressable
            role="button"
            aria-label={label}
            onPress={onPress}
            className="absolute inset-0 z-10 hover:bg-accent/5 active:bg-accent/10 web:focus-visible:rounded-lg"
          />
        )}
        {children}
      </View>
      {corner ? <View className="absolute right-1.5 top-2 z-20 flex-row">{corner}</View> : null}
      {footer ? (
        <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-2 border-t border-line px-4 py-1.5">
          {footer}
        </View>
      ) : null}
    </View>
  );
}

export function SectionHeading({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  return (
    <View className="min-h-6 flex-row items-center justify-between gap-2">
      <Text variant="eyebrow" tone="muted" level={2} className="shrink">
        {title}
      </Text>
      {action}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-line" />;
}
