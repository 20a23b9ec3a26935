import type { RowProblem } from '@rung/shared/tables';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, SectionHeading, Text } from '@/components/kit';

const SHOWN_AT_FIRST = 5;

/** The rows that an import leaves out, each by its number in the spreadsheet. */
export function RowProblems({
  title,
  problems,
}: {
  title: string;
  problems: RowProblem[];
}): ReactElement | null {
  const [all, setAll] = useState(false);
  if (problems.length === 0) return null;
  const shown = all ? problems : problems.slice(0, SHOWN_AT_FIRST);
  return (
    <Card stripe="danger">
      <SectionHeading title={title} />
      {shown.map(({ row, cause }) => (
        <View key={row} className="flex-row gap-3">
          <Text variant="label" className="min-w-16">
            Row {row}
          </Text>
          <Text variant="caption" tone="body" className="flex-1">
            {cause}
          </Text>
        </View>
      ))}
      {shown.length < problems.length && (
        <Button
          label={`Show ${problems.length - shown.length} more`}
          variant="ghost"
          size="small"
          onPress={() => setAll(true)}
        />
      )}
    </Card>
  );
}
