import type { ReactElement } from 'react';
import { AccountRows } from '@/components/account/account-rows';
import { AudienceSwitch } from '@/components/account/audience-switch';
import { DeviceAlertsRow } from '@/components/account/device-alerts-row';
import { OperatorLinks } from '@/components/account/operator-links';
import { Card, IconRow, Screen, SectionHeading, SegmentedTabs, Text } from '@/components/kit';
import { VocabularyCredits } from '@/components/matching/vocabulary-credits';
import { signOut, useMember } from '@/lib/session';
import { chooseScheme, useSchemeChoice } from '@/lib/theme';

const SCHEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export default function SettingsScreen(): ReactElement {
  const member = useMember();
  const scheme = useSchemeChoice();
  return (
    <Screen eyebrow="Account" title="Settings" subtitle={member.email}>
      <Card>
        <Text variant="heading" level={2}>
          I am here to
        </Text>
        <AudienceSwitch />
        <Text variant="caption">This picks your tabs. Everything else stays in the menu.</Text>
      </Card>
      <Card>
        <Text variant="heading" level={2}>
          Theme
        </Text>
        <SegmentedTabs label="Theme" options={SCHEMES} value={scheme} onChange={chooseScheme} />
      </Card>

      <SectionHeading title="Account" />
      <Card flush>
        <DeviceAlertsRow />
        <AccountRows />
        <IconRow icon="log-out-outline" label="Sign out" onPress={signOut} />
      </Card>
      <VocabularyCredits />
      <OperatorLinks />
    </Screen>
  );
}
