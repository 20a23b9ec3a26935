import type { ReactElement } from 'react';
import { CredentialsForm } from '@/components/account/credentials-form';
import { OperatorLinks } from '@/components/account/operator-links';
import { WelcomeFrame } from '@/components/account/welcome-frame';
import { Button } from '@/components/kit';
import { goBack } from '@/lib/navigation';

export default function SignUpScreen(_props: { next?: string }): ReactElement {
  return (
    <WelcomeFrame
      title="Sign up"
      subtitle="One account to find work, be found and hire."
      below={<OperatorLinks />}
    >
      <CredentialsForm purpose="signUp" />
      <Button label="Have an account? Sign in" variant="ghost" onPress={goBack} />
    </WelcomeFrame>
  );
}
