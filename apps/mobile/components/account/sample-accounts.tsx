import { sampleRoutes } from '@rung/shared/accounts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toastFailure, useRead } from '@/lib/api';
import { signIn } from '@/lib/session';
import { Card, IconRow, SectionHeading, StatusPill, Text } from '../kit';
import { AUDIENCE_CHOICES } from './audiences';

/** One-tap entry, on a server that holds sample data. */
export function SampleAccounts(): ReactElement | null {
  const accounts = useRead(sampleRoutes.accounts).data?.accounts ?? [];
  if (accounts.length === 0) return null;
  return (
    <Card flush>
      <View className="gap-1 px-4 pb-1 pt-4">
        <SectionHeading
          title="Look around first"
          action={<StatusPill label="Sample data" tone="warning" />}
        />
        <Text variant="caption">
          These people, and the organizations and jobs that they see, are invented.
        </Text>
      </View>
      {accounts.map(({ audience, displayName, headline, email, password }) => (
        <IconRow
          key={email}
          icon={AUDIENCE_CHOICES[audience].icon}
          label={AUDIENCE_CHOICES[audience].role}
          detail={`${displayName} · ${headline}`}
          onPress={() => signIn({ email, password }).catch(toastFailure)}
        />
      ))}
    </Card>
  );
}
