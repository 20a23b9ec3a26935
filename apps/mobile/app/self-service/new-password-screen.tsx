import { passwordReset, passwordRoutes } from '@rung/shared/self-service';
import type { ReactElement } from 'react';
import { MailedLinkFrame } from '@/components/self-service/mailed-link-frame';
import { Button } from '@/components/kit';
import { FormError, SecretField } from '@/components/kit/fields';
import { call } from '@/lib/api';
import { toast } from '@/lib/feedback';
import { useSchemaForm } from '@/lib/forms';
import { goBack } from '@/lib/navigation';

const passwordForm = passwordReset.pick({ password: true });

export default function NewPasswordScreen({ token }: { token: string }): ReactElement {
  const { control, submit, formState } = useSchemaForm(passwordForm, { defaultValues: { password: '' } });
  const save = submit(async ({ password }) => {
    await call(passwordRoutes.reset, { body: { token, password } });
    toast('Your password is changed. Sign in with it.');
    goBack();
  });
  return (
    <MailedLinkFrame title="Set a new password" subtitle="This signs you out everywhere.">
      <SecretField
        control={control}
        name="password"
        label="New password"
        hint="At least 8 characters."
        autoComplete="new-password"
        onSubmitEditing={save}
      />
      <FormError control={control} />
      <Button label="Set password" loading={formState.isSubmitting} onPress={save} />
    </MailedLinkFrame>
  );
}
