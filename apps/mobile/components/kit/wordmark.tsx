import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';

/** The mark is three rungs, each further up and along than the last. */
export function Wordmark({ onDark = false }: { onDark?: boolean }): ReactElement {
  const rung = `h-[3.5px] w-3 rounded-full ${onDark ? 'bg-brand' : 'bg-white'}`;
  return (
    <View className="flex-row items-center gap-2">
      <View
        className={`h-[30px] w-[30px] justify-center gap-[2.5px] rounded-[9px] px-1.5 ${onDark ? 'bg-white' : 'bg-brand'}`}
      >
        <View className={`${rung} self-end`} />
        <View className={`${rung} self-center`} />
        <View className={rung} />
      </View>
      <Text variant="title" tone={onDark ? 'white' : 'heading'} maxFontSizeMultiplier={1.2}>
        Rung
      </Text>
    </View>
  );
}
