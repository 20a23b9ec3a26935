import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/kit';

interface SelectionCountProps {
  count: number;
  onClear: () => void;
}

/** The first line of a footer that acts on the people who are ticked. */
export function SelectionCount({ count, onClear }: SelectionCountProps): ReactElement {
  return (
    <View className="-my-1 w-full flex-row items-center">
      <Text variant="strong" className="flex-1">
        {count.toLocaleString('en-US')} selected
      </Text>
      <IconButton label="Clear the selection" icon="close" onPress={onClear} />
    </View>
  );
}
