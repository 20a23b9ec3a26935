import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSession } from '@/lib/session';
import { WelcomeFrame } from '../account/welcome-frame';
import { Card, Screen } from '../kit';

interface MailedLinkFrameProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** A link in an email opens inside the app for a member, and beside Sign in for anyone else. */
export function MailedLinkFrame({ children, ...heading }: MailedLinkFrameProps): ReactElement {
  const inside = useSession(({ member }) => member?.onboarded);
  if (!inside) return <WelcomeFrame {...heading}>{children}</WelcomeFrame>;
  return (
    <Screen width="narrow" eyebrow="Account" {...heading}>
      <Card>
        <View className="gap-4">{children}</View>
      </Card>
    </Screen>
  );
}
