import { MAX_VERIFICATION_NOTE, verificationInput } from '@rung/shared/organizations';
import { useState, type ReactElement } from 'react';
import { Banner, Button, Sheet, Text } from '@/components/kit';
import { FormError, TextField } from '@/components/kit/fields';
import { useSchemaForm } from '@/lib/forms';
import { useVerificationStanding, useVerificationWrite } from '@/lib/organizations';
import { formatDay } from '@/lib/time';

function RequestSheet({ orgId, onClose }: { orgId: string; onClose: () => void }): ReactElement {
  const request = useVerificationWrite('request');
  const { control, submit, formState } = useSchemaForm(verificationInput, {
    defaultValues: { note: '' },
    draftKey: `verification/${orgId}`,
  });
  const send = submit(async (body) => {
    await request.submit({ params: { id: orgId }, body });
    onClose();
  });
  return (
    <Sheet
      title="Ask to be verified"
      onClose={onClose}
      footer={
        <Button label="Send request" className="flex-1" loading={formState.isSubmitting} onPress={send} />
      }
    >
      <Text tone="muted">A moderator will see this note, your name and your email address.</Text>
      <TextField
        control={control}
        name="note"
        label="How can we check that this is you?"
        placeholder="A registration number, or a page of your website that names you"
        lines={4}
        limit={MAX_VERIFICATION_NOTE}
      />
      <FormError control={control} />
    </Sheet>
  );
}

/** For the admins of an organization that has no Verified mark. */
export function VerificationNudge({ orgId }: { orgId: string }): ReactElement | null {
  const standing = useVerificationStanding(orgId).data;
  const [asking, setAsking] = useState(false);
  if (!standing) return null;
  if (standing.requestedAt) {
    const message = `Asked on ${formatDay(standing.requestedAt)}. We will notify you of the answer.`;
    return <Banner icon="hourglass" tone="info" title="Verification requested" message={message} />;
  }
  return (
    <>
      <Banner
        icon="shield-checkmark"
        title="Get the Verified mark"
        message="It shows on your vacancies, and lets you see who is open to work."
        action={{ label: 'Request', onPress: () => setAsking(true) }}
      />
      {asking && <RequestSheet orgId={orgId} onClose={() => setAsking(false)} />}
    </>
  );
}
