import { PAY_PERIODS } from '@rung/shared/vacancies';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceField, TextField } from '@/components/kit/fields';

const PERIODS = PAY_PERIODS.map((value) => ({ value, label: `Per ${value}` }));

interface PayUnitFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  currency: FieldPath<Values>;
  period: FieldPath<Values>;
}

export function PayUnitFields<Values extends FieldValues, Output>({
  control,
  currency,
  period,
}: PayUnitFieldsProps<Values, Output>): ReactElement {
  return (
    <View className="flex-row gap-3">
      <TextField
        control={control}
        name={currency}
        label="Currency"
        autoCapitalize="characters"
        maxLength={3}
        className="flex-1"
      />
      <ChoiceField
        control={control}
        name={period}
        label="Period"
        as="select"
        options={PERIODS}
        className="flex-1"
      />
    </View>
  );
}
