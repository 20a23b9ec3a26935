import type { ReadEntry } from '@rung/shared/cvs';
import { formatEntryDates } from '@rung/shared/profiles';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../kit';

/** An entry's title, organization and dates, above whatever else its place shows. */
export function EntrySummary({ entry, children }: { entry: ReadEntry; children?: ReactNode }): ReactElement {
  const dates = formatEntryDates(entry);
  return (
    <View className="flex-1 gap-0.5">
      <Text variant="strong">{entry.title}</Text>
      {entry.organization ? <Text>{entry.organization}</Text> : null}
      {dates ? <Text variant="caption">{dates}</Text> : null}
      {children}
    </View>
  );
}
