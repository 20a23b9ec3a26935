import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { usePalette, type ColorToken } from '@/lib/theme';
import { CountBadge, Icon, labelWithBadge, type IconName } from './icon';
import { Text, type TextTone } from './text';

const VARIANTS = {
  primary: ['border-accent bg-accent hover:border-heading', 'on-accent'],
  secondary: ['border-line bg-card hover:bg-field', 'heading'],
  tinted: ['border-transparent bg-accent/10 hover:border-accent', 'accent'],
  ghost: ['border-transparent hover:bg-accent/10', 'accent'],
  danger: ['border-transparent bg-danger/10 hover:border-danger', 'danger'],
} satisfies Record<string, [string, TextTone]>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where the same label repeats down a list. Start it with the label. */
  spokenLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  spokenLabel,
  className = '',
}: ButtonProps): ReactElement {
  const [look, tone] = VARIANTS[variant];
  const palette = usePalette();
  const small = size === 'small';
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => void onPress()}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-md border py-1.5 active:opacity-70 ${small ? 'min-h-11 px-3.5' : 'min-h-12 px-5'} ${look} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {loading ? (
        <ActivityIndicator aria-hidden size={18} color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={small ? 16 : 18} tone={tone} />
      )}
      <Text variant={small ? 'label' : 'strong'} weight="bold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  tone?: ColorToken;
  badge?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  label,
  icon,
  onPress,
  tone = 'body',
  badge,
  disabled = false,
  className = '',
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={labelWithBadge(label, badge)}
      disabled={disabled}
      onPress={() => void onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full hover:bg-accent/10 active:bg-accent/20 ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      <Icon name={icon} size={22} tone={tone} />
      <CountBadge count={badge} className="absolute right-0.5 top-1" />
    </Pressable>
  );
}
