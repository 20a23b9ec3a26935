import type { ReactElement, ReactNode, Ref } from 'react';
import { View, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useTextScale, useWide } from '@/lib/theme';
import { IconButton } from './button';
import { InputBox } from './input-box';
import { Text } from './text';

const LINE_HEIGHT = 22;
const MOST_LINES = 5;

interface SendBoxProps {
  /** What is being written, such as "Message". */
  label: string;
  limit: number;
  value: string;
  onChange: (text: string) => void;
  onSend: () => unknown;
  sending?: boolean;
  leading?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A box with a Send button that grows with its text. At a desk, Enter sends and Shift+Enter breaks the line. */
export function SendBox({
  label,
  limit,
  value,
  onChange,
  onSend,
  sending,
  leading,
  ref,
}: SendBoxProps): ReactElement {
  const wide = useWide();
  const scale = useTextScale();
  const excess = value.length - limit;
  const ready = value.trim() !== '' && excess <= 0 && !sending;
  const lines = value
    .split('\n')
    .reduce((sum, line) => sum + Math.ceil(((line.length || 1) * scale) / (wide ? 70 : 30)), 0);

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (!wide || key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    if (ready) onSend();
  }

  return (
    <View className="grow gap-1">
      <View className="flex-row items-end gap-1">
        {leading}
        <View className="flex-1">
          <InputBox
            ref={ref}
            label={label}
            placeholder={`Write a ${label.toLowerCase()}`}
            multiline
            invalid={excess > 0}
            value={value}
            onChangeText={onChange}
            onKeyPress={sendOnEnter}
            style={{ minHeight: 0, height: 24 + LINE_HEIGHT * scale * Math.min(lines, MOST_LINES) }}
          />
        </View>
        <IconButton
          label={`Send ${label.toLowerCase()}`}
          icon="send"
          tone="accent"
          disabled={!ready}
          onPress={onSend}
        />
      </View>
      {excess > 0 && (
        <Text role="alert" variant="caption" tone="danger">
          Use at most {limit.toLocaleString('en-US')} characters; this is {excess.toLocaleString('en-US')}{' '}
          over.
        </Text>
      )}
    </View>
  );
}
