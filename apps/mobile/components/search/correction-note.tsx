import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/kit';

interface CorrectionNoteProps {
  typed: string;
  corrected: string;
  onInsist?: () => void;
}

/** Says that a typo was forgiven. */
export function CorrectionNote({ typed, corrected, onInsist }: CorrectionNoteProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-2">
      <Text variant="caption" tone="body" role="status" className="flex-1">
        Showing results for <Text variant="label">{corrected}</Text>
      </Text>
      {onInsist && (
        <Button
          label="Search as typed"
          spokenLabel={`Search as typed: ${typed}`}
          variant="ghost"
          size="small"
          onPress={onInsist}
          className="-my-2 -mr-3"
        />
      )}
    </View>
  );
}
