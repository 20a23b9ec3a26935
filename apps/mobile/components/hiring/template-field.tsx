import type { Decision } from '@rung/shared/applications';
import { MAX_DECISION_MESSAGE, MESSAGE_TEMPLATES, PLACEHOLDER_HINT } from '@rung/shared/hiring';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { ChipRow, ChoiceChip } from '@/components/kit';
import { TextField, useBoundField, type FieldProps } from '@/components/kit/fields';

/** The message that goes with a decision: one of the templates, edited or not, or none. */
export function TemplateField<Values extends FieldValues, Output>({
  control,
  name,
  decision,
}: Pick<FieldProps<Values, Output>, 'control' | 'name'> & { decision: Decision }): ReactElement {
  const { value, onChange } = useBoundField<string, Values, Output>({ control, name });
  return (
    <View className="gap-2">
      <ChipRow>
        {[...MESSAGE_TEMPLATES[decision], { label: 'No message', text: '' }].map(({ label, text }) => (
          <ChoiceChip key={label} label={label} selected={value === text} onPress={() => onChange(text)} />
        ))}
      </ChipRow>
      <TextField
        control={control}
        name={name}
        label="Message"
        optional
        lines={7}
        limit={MAX_DECISION_MESSAGE}
        hint={PLACEHOLDER_HINT}
      />
    </View>
  );
}
