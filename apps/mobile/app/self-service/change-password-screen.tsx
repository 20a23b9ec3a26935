import { passwordChange, passwordRoutes } from '@rung/shared/self-service';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Screen } from '@/components/kit';
import { FormError, SecretField } from '@/components/kit/fields';
import { NewPasswordField } from '@/components/self-service/new-password-field';
import { call } from '@/lib/api';
import { toast } from '@/lib/feedback';
import { useSchemaForm } from '@/lib/forms';
import { goBack } from '@/lib/navigation';

export default function ChangePasswordScreen(): ReactElement {
  const { control, submit, formState } = useSchemaForm(passwordChange, {
    defaultValues: { currentPassword: '', password: '' },
  });
  const save = submit(async (body) => {
    await call(passwordRoutes.change, { body });
    toast('Your password is changed.');
    goBack();
  });
  return (
    <Screen
      width="narrow"
      eyebrow="Settings"
      title="Change password"
      subtitle="This signs you out on every other device."
      footer={
        <Button label="Change password" className="flex-1" loading={formState.isSubmitting} onPress={save} />
      }
    >
      <Card>
        <View className="gap-4">
          <SecretField
            control={control}
            name="currentPassword"
            label="Current password"
            autoComplete="current-password"
          />
          <NewPasswordField control={control} name="password" onSubmit={save} />
          <FormError control={control} />
        </View>
      </Card>
    </Screen>
  );
}
