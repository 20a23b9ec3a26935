import { deletionInput, ownDataRoutes } from '@rung/shared/self-service';
import type { ReactElement } from 'react';
import { Button, Card, Prose, Screen } from '@/components/kit';
import { FormError, SecretField } from '@/components/kit/fields';
import { call, routeUrl } from '@/lib/api';
import { askToConfirm, toast } from '@/lib/feedback';
import { saveFile } from '@/lib/files';
import { useSchemaForm } from '@/lib/forms';
import { forgetAccount } from '@/lib/session';

const CONSEQUENCES = `• Your profile, files, posts, comments, follows, messages and tracker are deleted.
• Employers lose your applications and the CVs that you sent.
• A group that you own passes to its longest-standing member.
• An organization that has no other admin has its vacancies closed.`;

export default function DeleteAccountScreen(): ReactElement {
  const { control, submit, formState } = useSchemaForm(deletionInput, { defaultValues: { password: '' } });
  const erase = submit(async (body) => {
    const question = { title: 'Delete your account for good?', confirmLabel: 'Delete', destructive: true };
    if (!(await askToConfirm(question))) return;
    await call(ownDataRoutes.deleteAccount, { body });
    await forgetAccount();
    toast('Your account is deleted.');
  });
  return (
    <Screen
      width="narrow"
      eyebrow="Settings"
      title="Delete my account"
      subtitle="This cannot be undone."
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          className="flex-1"
          loading={formState.isSubmitting}
          onPress={erase}
        />
      }
    >
      <Card stripe="danger">
        <Prose text={CONSEQUENCES} />
        <Button
          label="Download my data first"
          icon="download-outline"
          variant="secondary"
          size="small"
          onPress={() => saveFile(routeUrl(ownDataRoutes.download))}
        />
      </Card>
      <Card>
        <SecretField
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          onSubmitEditing={erase}
        />
        <FormError control={control} />
      </Card>
    </Screen>
  );
}
