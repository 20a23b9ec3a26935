import { passwordReset, passwordRoutes } from '@rung/shared/self-service';
import type { ReactElement } from 'react';
import { MailedLinkFrame } from '@/components/self-service/mailed-link-frame';
import { Button } from '@/components/kit';
import { FormError } from '@/components/kit/fields';
import { NewPasswordField } from '@/components/self-service/new-password-field';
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
      <NewPasswordField control={control} name="password" onSubmit={save} />
      <FormError control={control} />
      <Button label="Set password" loading={formState.isSubmitting} onPress={save} />
    </MailedLinkFrame>
  );
}
