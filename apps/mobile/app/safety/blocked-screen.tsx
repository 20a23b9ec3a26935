import type { ReactElement } from 'react';
import { Screen, ScreenHeading } from '@/components/kit';
import { BarredMembers } from '@/components/safety/barred-members';
import { setBlocked, useBlockedMembers } from '@/lib/safety';

export default function BlockedScreen(): ReactElement {
  return (
    <Screen scroll={false}>
      <BarredMembers
        list={useBlockedMembers()}
        liftLabel="Unblock"
        onLift={(member) => setBlocked(member, false)}
        header={<ScreenHeading eyebrow="Settings" title="Blocked members" />}
        empty={{
          icon: 'ban-outline',
          title: 'No blocked members',
          message: 'You can block a member from the menu on their profile.',
        }}
      />
    </Screen>
  );
}
