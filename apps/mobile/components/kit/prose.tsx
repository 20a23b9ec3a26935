import { paragraphsOf, type ProseLine } from '@rung/shared/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';

function Line({ text, marker }: ProseLine): ReactElement {
  if (!marker) return <Text selectable>{text}</Text>;
  return (
    <View className="flex-row gap-2 pl-1">
      <Text tone="accent" weight="bold">
        {marker}
      </Text>
      <Text selectable className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** Text that a person wrote, with its paragraphs and bullets. It is never read as markup. */
export function Prose({ text }: { text: string }): ReactElement {
  return (
    <View className="gap-3">
      {paragraphsOf(text).map((paragraph, at) => (
        <View key={at} className="gap-1">
          {paragraph.map((line, lineAt) => (
            <Line key={lineAt} {...line} />
          ))}
        </View>
      ))}
    </View>
  );
}
