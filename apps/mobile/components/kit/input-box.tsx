import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '@/lib/theme';
import { Icon, type IconName } from './icon';

export interface InputBoxProps extends TextInputProps {
  label: string;
  icon?: IconName;
  invalid?: boolean;
  /** For a box that sits on the page, not on a card. */
  raised?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function boxClasses({ invalid = false, focused = false, raised = false }): string {
  const border = invalid ? 'border-danger' : focused ? 'border-accent' : 'border-input';
  return `min-h-12 flex-row items-center rounded-md border ${border} ${raised ? 'bg-card' : 'bg-field'}`;
}

/** A bare text input. Its label is only spoken, so in a form use `TextField`. */
export function InputBox({
  label,
  icon,
  invalid,
  raised,
  trailing,
  onFocus,
  onBlur,
  className = '',
  ...input
}: InputBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const palette = usePalette();
  const ring = focused ? `0 0 0 1px ${invalid ? palette.danger : palette.accent}` : undefined;
  return (
    <View className={boxClasses({ invalid, focused, raised })} style={{ boxShadow: ring }}>
      {icon && (
        <View className="-mr-1 pl-3.5">
          <Icon name={icon} size={18} />
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={palette.muted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        // Safari zooms the page for an input under 16 px.
        className={`min-w-0 flex-1 self-stretch px-3.5 py-3 font-regular text-[16px] text-heading web:outline-none ${className}`}
        {...input}
      />
      {trailing}
    </View>
  );
}
