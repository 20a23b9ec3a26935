import { useIsFocused } from '@react-navigation/native';
import { counted } from '@rung/shared/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Sheet, Text } from '@/components/kit';
import { useDecisionsReport } from '@/lib/hiring/decisions';
import { useNamesHidden } from '@/lib/hiring/hidden-names';

/** Lists the applicants whom the last decision could not move or message, when there are any. */
export function DecisionsReportSheet(): ReactElement | null {
  const report = useDecisionsReport();
  const hidden = useNamesHidden();
  const focused = useIsFocused();
  if (!report || !focused) return null;
  const close = (): void => useDecisionsReport.setState(null, true);
  const { moved, skipped, unmessaged } = report;
  return (
    <Sheet
      title={
        skipped.length > 0
          ? `${counted(skipped.length, 'application')} could not move`
          : 'Not every message was sent'
      }
      onClose={close}
      footer={<Button label="Done" className="flex-1" onPress={close} />}
    >
      {moved.length > 0 && <Text>Your decision went through for {counted(moved.length, 'applicant')}.</Text>}
      {[...skipped, ...unmessaged].map(({ id, name, reason }) => (
        <View key={id}>
          <Text variant="strong">{(!hidden && name) || 'An applicant'}</Text>
          <Text variant="caption">{reason}</Text>
        </View>
      ))}
    </Sheet>
  );
}
