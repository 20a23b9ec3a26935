import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONE_FILLS, type Tone } from './tones';

export function ProgressBar({
  label,
  fraction,
  tone = 'accent',
}: {
  label: string;
  fraction: number;
  tone?: Tone;
}): ReactElement {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-line"
    >
      <View className={`h-full rounded-full ${TONE_FILLS[tone]}`} style={{ width: `${percent}%` }} />
    </View>
  );
}
