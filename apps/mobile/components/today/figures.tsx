import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useLargeText } from '@/lib/theme';
import { Card, Text, type TextTone } from '../kit';

export interface Figure {
  label: string;
  /** Undefined while it loads. */
  value: number | string | undefined;
  /** Its colour when it is not zero. */
  tone?: TextTone;
  onPress: () => void;
}

/** A row of counts, each one tap from what it counts. */
export function Figures({ figures }: { figures: Figure[] }): ReactElement {
  const width = useLargeText() ? 'min-w-40' : 'min-w-16';
  return (
    <Card flush>
      <View className="flex-row flex-wrap">
        {figures.map(({ label, value, tone = 'accent', onPress }) => (
          <Pressable
            key={label}
            role="button"
            onPress={onPress}
            className={`${width} flex-1 items-center px-1 py-3 hover:bg-accent/5 active:bg-accent/10`}
          >
            <Text variant="title" tone={value ? tone : 'heading'}>
              {value ?? '–'}
            </Text>
            <Text variant="small" className="text-center">
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}
