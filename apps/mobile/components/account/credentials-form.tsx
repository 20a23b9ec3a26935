import { signInInput, signUpInput } from '@rung/shared/accounts';
import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';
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
  const { control, submit, formState } = useSchemaForm(schema, {
    defaultValues: { email: '', password: '' },
  });
  // The form's own setFocus waits a moment, in which a password manager types the password's start into Email.
  const passwordBox = useRef<TextInput>(null);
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
        onSubmitEditing={() => passwordBox.current?.focus()}
        blurOnSubmit={false}
      />
      <SecretField
        control={control}
        name="password"
        inputRef={(box) => (passwordBox.current = box)}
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
