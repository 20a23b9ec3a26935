import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '@/components/kit';
import { NumberField, TextField } from '@/components/kit/fields';
import { useLargeText } from '@/lib/theme';

interface LeastPayFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  amount: FieldPath<Values>;
  currency: FieldPath<Values>;
  /** What an empty currency stands for. */
  usualCurrency: string | null;
  hint: string;
  onSubmitEditing: () => unknown;
}

export function LeastPayFields<Values extends FieldValues, Output>({
  amount,
  currency,
  usualCurrency,
  hint,
  ...shared
}: LeastPayFieldsProps<Values, Output>): ReactElement {
  const isLarge = useLargeText();
  return (
    <View className="gap-1.5">
      <View className={isLarge ? 'gap-3' : 'flex-row gap-3'}>
        <NumberField
          {...shared}
          name={amount}
          label="Minimum pay a year"
          className={isLarge ? '' : 'flex-1'}
        />
        <TextField
          {...shared}
          name={currency}
          label="Currency"
          placeholder={usualCurrency ?? undefined}
          autoCapitalize="characters"
          maxLength={3}
          className={isLarge ? '' : 'w-24'}
        />
      </View>
      <Text variant="caption">{hint}</Text>
    </View>
  );
}
