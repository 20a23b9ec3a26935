import { signInInput, signUpInput } from '@rung/shared/accounts';
import type { ReactElement } from 'react';
import { useSchemaForm } from '@/lib/forms';
import { signIn, signUp } from '@/lib/session';
import { Button } from '../kit';
import { FormError, SecretField, TextField } from '../kit/fields';

const PURPOSES = {
  signIn: {
    schema: signInInput,
    send: signIn,
    label: 'Sign in',
    autoComplete: 'current-password',
    hint: undefined,
  },
  signUp: {
    schema: signUpInput,
    send: signUp,
    label: 'Create account',
    autoComplete: 'new-password',
    hint: 'At least 8 characters.',
  },
} as const;

export function CredentialsForm({ purpose }: { purpose: keyof typeof PURPOSES }): ReactElement {
  const { schema, send, label, autoComplete, hint } = PURPOSES[purpose];
  const { control, submit, setFocus, formState } = useSchemaForm(schema, {
    defaultValues: { email: '', password: '' },
  });
  const enter = submit(send);
  return (
    <>
      <TextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
        blurOnSubmit={false}
      />
      <SecretField
        control={control}
        name="password"
        label="Password"
        hint={hint}
        autoComplete={autoComplete}
        enterKeyHint="go"
        onSubmitEditing={enter}
      />
      <FormError control={control} />
      <Button label={label} loading={formState.isSubmitting} onPress={enter} />
    </>
  );
}
