import { mailRoutes } from '@rung/shared/mail';
import type { ReactElement } from 'react';
import { WelcomeFrame } from '@/components/account/welcome-frame';
import { Button } from '@/components/kit';
import { useWrite } from '@/lib/api';
import { toast } from '@/lib/feedback';
import { goBack } from '@/lib/navigation';

/** It takes a tap, so that a mail scanner that follows the link confirms nothing. */
export default function ConfirmAddressScreen({ token }: { token: string }): ReactElement {
  const confirm = useWrite(mailRoutes.confirm, {
    invalidates: [mailRoutes.settings.path],
    onSuccess() {
      toast('Your address is confirmed.');
      goBack();
    },
  });
  return (
    <WelcomeFrame title="Confirm your address" subtitle="Confirm it if it was you who signed up for Rung.">
      <Button label="Confirm" loading={confirm.isPending} onPress={() => confirm.send({ body: { token } })} />
    </WelcomeFrame>
  );
}
