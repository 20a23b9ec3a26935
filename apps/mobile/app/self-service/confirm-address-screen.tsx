import { mailRoutes } from '@rung/shared/mail';
import type { ReactElement } from 'react';
import { MailedLinkFrame } from '@/components/self-service/mailed-link-frame';
import { Button } from '@/components/kit';
import { useWrite } from '@/lib/api';
import { toast } from '@/lib/feedback';
import { goBack } from '@/lib/navigation';

/** It takes a tap, so that a mail scanner that follows the link confirms nothing. */
export default function ConfirmAddressScreen({ token }: { token: string }): ReactElement {
  const confirm = useWrite(mailRoutes.confirm, {
    invalidates: [mailRoutes.settings.path],
    onSuccess() {
      toast('Your email address is confirmed.');
      goBack();
    },
  });
  return (
    <MailedLinkFrame
      title="Confirm your email address"
      subtitle="Confirm it if it was you who signed up for Rung."
    >
      <Button label="Confirm" loading={confirm.isPending} onPress={() => confirm.send({ body: { token } })} />
    </MailedLinkFrame>
  );
}
