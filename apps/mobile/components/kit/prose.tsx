import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';

const LIST_ITEM = /^\s*(?:[•●▪◦·]\s*|[-*–]\s+|(\d{1,2}[.)])\s+)(.+)$/;

function Line({ line }: { line: string }): ReactElement {
  const [, number, item] = LIST_ITEM.exec(line) ?? [];
  if (!item) return <Text selectable>{line}</Text>;
  return (
    <View className="flex-row gap-2 pl-1">
      <Text tone="accent" weight="bold">
        {number ?? '•'}
      </Text>
      <Text selectable className="flex-1">
        {item}
      </Text>
    </View>
  );
}

/** Text that a person wrote, with its paragraphs and bullets. It is never read as markup. */
export function Prose({ text }: { text: string }): ReactElement {
  return (
    <View className="gap-3">
      {text
        .trim()
        .split(/\n\s*\n/)
        .map((paragraph, at) => (
          <View key={at} className="gap-1">
            {paragraph.split('\n').map((line, lineAt) => (
              <Line key={lineAt} line={line} />
            ))}
          </View>
        ))}
    </View>
  );
}
