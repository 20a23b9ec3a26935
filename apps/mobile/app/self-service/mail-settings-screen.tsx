import { MAIL_KIND_LABELS, MAIL_KINDS, mailRoutes, type MailSettings } from '@rung/shared/mail';
import type { ReactElement } from 'react';
import { Banner, Card, Loaded, Screen } from '@/components/kit';
import { SwitchRow } from '@/components/kit/fields';
import { useWrite } from '@/lib/api';
import { toast } from '@/lib/feedback';
import { muteMail, useMailSettings } from '@/lib/self-service';
import { useMember } from '@/lib/session';

function Choices({ settings: { available, confirmed, muted } }: { settings: MailSettings }): ReactElement {
  const askAgain = useWrite(mailRoutes.askToConfirm, {
    invalidates: [],
    onSuccess: () => toast('We sent you a new link.'),
  });
  if (!available)
    return (
      <Banner title="This server sends no email" message="Everything still appears under Notifications." />
    );
  return (
    <>
      {!confirmed && (
        <Banner
          tone="warning"
          icon="mail-unread"
          title="Confirm your email address"
          message="Until you do, we send you no news by email, and you cannot publish a vacancy or search for candidates."
          action={{ label: 'Send the link again', onPress: () => askAgain.send() }}
        />
      )}
      <Card>
        {MAIL_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            label={MAIL_KIND_LABELS[kind]}
            value={!muted.includes(kind)}
            onChange={(wanted) =>
              muteMail(wanted ? muted.filter((other) => other !== kind) : [...muted, kind])
            }
          />
        ))}
      </Card>
    </>
  );
}

export default function MailSettingsScreen(): ReactElement {
  return (
    <Screen width="narrow" eyebrow="Settings" title="Email" subtitle={`What we send to ${useMember().email}`}>
      <Loaded read={useMailSettings()}>{(settings) => <Choices settings={settings} />}</Loaded>
    </Screen>
  );
}
