import { passwordRoutes, resetRequest } from '@rung/shared/self-service';
import { useState, type ReactElement } from 'react';
import { OperatorLinks } from '@/components/account/operator-links';
import { WelcomeFrame } from '@/components/account/welcome-frame';
import { Banner, Button, Loaded } from '@/components/kit';
import { FormError, TextField } from '@/components/kit/fields';
import { call } from '@/lib/api';
import { useSchemaForm } from '@/lib/forms';
import { goBack } from '@/lib/navigation';
import { useInstance } from '@/lib/self-service';

function RequestForm(): ReactElement {
  const [sentTo, setSentTo] = useState<string>();
  const { control, submit, formState } = useSchemaForm(resetRequest, { defaultValues: { email: '' } });
  const send = submit(async (body) => {
    await call(passwordRoutes.askToReset, { body });
    setSentTo(body.email);
  });
  if (sentTo)
    return (
      <Banner
        tone="success"
        icon="mail"
        title="Check your email"
        message={`If ${sentTo} has an account, a link is on its way. It works for an hour.`}
      />
    );
  return (
    <>
      <TextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        onSubmitEditing={send}
      />
      <FormError control={control} />
      <Button label="Send a reset link" loading={formState.isSubmitting} onPress={send} />
    </>
  );
}

export default function LostPasswordScreen(): ReactElement {
  return (
    <WelcomeFrame
      title="Reset your password"
      subtitle="A link lets you set a new one."
      below={<OperatorLinks />}
    >
      <Loaded read={useInstance()} skeletonRows={1}>
        {({ sendsMail }) =>
          sendsMail ? (
            <RequestForm />
          ) : (
            <Banner
              title="This server sends no email"
              message="Ask whoever runs it for a reset link. They can make one for you."
            />
          )
        }
      </Loaded>
      <Button label="Back to sign in" variant="ghost" onPress={goBack} />
    </WelcomeFrame>
  );
}
