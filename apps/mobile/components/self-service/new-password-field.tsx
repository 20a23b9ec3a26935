import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SecretField, type FieldProps } from '../kit/fields';

export function NewPasswordField<Values extends FieldValues, Output>({
  onSubmit,
  ...field
}: Pick<FieldProps<Values, Output>, 'control' | 'name'> & { onSubmit: () => void }): ReactElement {
  return (
    <SecretField
      {...field}
      label="New password"
      hint="At least 8 characters."
      autoComplete="new-password"
      onSubmitEditing={onSubmit}
    />
  );
}
