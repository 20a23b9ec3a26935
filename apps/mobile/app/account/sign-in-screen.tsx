import type { ReactElement } from 'react';
import { CredentialsForm } from '@/components/account/credentials-form';
import { SampleAccounts } from '@/components/account/sample-accounts';
import { WelcomeFrame } from '@/components/account/welcome-frame';
import { Button } from '@/components/kit';
import { go } from '@/lib/navigation';

export default function SignInScreen({ next }: { next?: string }): ReactElement {
  return (
    <WelcomeFrame title="Sign in" subtitle="Pick up where you left off." below={<SampleAccounts />}>
      <CredentialsForm purpose="signIn" />
      <Button
        label="New here? Sign up"
        variant="ghost"
        onPress={() => go('SignUp', next ? { next } : undefined)}
      />
      <Button
        label="Forgot your password?"
        variant="ghost"
        size="small"
        className="-mt-3"
        onPress={() => go('ForgotPassword')}
      />
    </WelcomeFrame>
  );
}
