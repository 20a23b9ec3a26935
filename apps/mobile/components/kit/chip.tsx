import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TONE_FILLS, TONE_TINTS, type Tone } from './tones';

/** A fact about something, such as "Full-time". It has a dot unless it has an icon. */
export function Chip({
  label,
  icon,
  tone = 'accent',
}: {
  label: string;
  icon?: IconName;
  tone?: Tone;
}): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5 self-start rounded-full bg-field px-2.5 py-1">
      {icon ? (
        <Icon name={icon} size={13} tone={tone} />
      ) : (
        <View className={`h-1.5 w-1.5 rounded-full ${TONE_FILLS[tone]}`} />
      )}
      <Text variant="small" tone="body" numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** A status, always with its word. `STATUS_TONES` has the tone of each. */
export function StatusPill({
  label,
  tone,
  icon,
}: {
  label: string;
  tone: Tone;
  icon?: IconName;
}): ReactElement {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1 ${TONE_TINTS[tone]}`}
    >
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="small" weight="bold" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

interface ChoiceChipProps {
  label: string;
  selected?: boolean;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** `button` opens or does something; the others show whether they are chosen. */
  role?: 'checkbox' | 'radio' | 'button';
  spokenLabel?: string;
}

/** A chip to tap: a filter, an option or a suggestion. */
export function ChoiceChip({
  label,
  selected = false,
  onPress,
  icon,
  trailingIcon,
  role = 'button',
  spokenLabel,
}: ChoiceChipProps): ReactElement {
  const tone = selected ? 'on-accent' : 'body';
  return (
    <Pressable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center rounded-full active:opacity-70"
    >
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 py-1 ${selected ? 'border-accent bg-accent' : 'border-line bg-card'}`}
      >
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="label" tone={tone} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} tone={tone} />}
      </View>
    </Pressable>
  );
}

/** Chips side by side. They wrap, or with `scroll` stay on one line. */
export function ChipRow({
  children,
  scroll = false,
}: {
  children: ReactNode;
  scroll?: boolean;
}): ReactElement {
  if (!scroll) return <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="items-center gap-1.5 px-4"
    >
      {children}
    </ScrollView>
  );
}
