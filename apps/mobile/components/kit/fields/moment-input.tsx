import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { formatDay, formatDayAndTime } from '@/lib/time';
import { IconButton } from '../button';
import { boxClasses } from '../input-box';
import { Text } from '../text';
import type { MomentInputProps } from './moment-input-props';

function askAndroid(mode: 'date' | 'time', value: Date, onPicked: (picked: Date) => void): void {
  DateTimePickerAndroid.open({ mode, value, onValueChange: (_, picked) => onPicked(picked) });
}

export function MomentInput({ label, mode, value, onChange, invalid }: MomentInputProps): ReactElement {
  const [expanded, setExpanded] = useState(false);
  const shown = value ? (mode === 'date' ? formatDay : formatDayAndTime)(value) : 'Choose';

  function open(): void {
    const start = value ?? new Date();
    // Android has one dialog for the date and another for the time.
    if (Platform.OS === 'android')
      return askAndroid('date', start, (day) =>
        mode === 'date' ? onChange(day) : askAndroid('time', day, onChange),
      );
    onChange(start);
    setExpanded(!expanded || !value);
  }

  return (
    <>
      <View className={boxClasses({ invalid })}>
        <Pressable
          role="button"
          aria-label={`${label}: ${shown}`}
          onPress={open}
          className="flex-1 justify-center self-stretch px-3.5 active:opacity-70"
        >
          <Text tone={value ? 'heading' : 'muted'}>{shown}</Text>
        </Pressable>
        {value && (
          <IconButton
            label={`Clear ${label}`}
            icon="close-circle"
            tone="muted"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {expanded && value && (
        <DateTimePicker
          mode={mode}
          display="inline"
          value={value}
          onValueChange={(_, picked) => onChange(picked)}
        />
      )}
    </>
  );
}
