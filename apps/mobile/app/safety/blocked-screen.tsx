import type { ReactElement } from 'react';
import { Button, PagedList, Screen, ScreenHeading } from '@/components/kit';
import { MemberRowCard } from '@/components/safety/member-row-card';
import { setBlocked, useBlockedMembers } from '@/lib/safety';

export default function BlockedScreen(): ReactElement {
  return (
    <Screen scroll={false}>
      <PagedList
        list={useBlockedMembers()}
        keyOf={({ id }) => id}
        renderItem={(member) => (
          <MemberRowCard
            member={member}
            trailing={
              <Button
                label="Unblock"
                spokenLabel={`Unblock ${member.displayName}`}
                size="small"
                variant="secondary"
                onPress={() => setBlocked(member, false)}
              />
            }
          />
        )}
        header={<ScreenHeading eyebrow="Settings" title="Blocked members" />}
        empty={{
          icon: 'ban-outline',
          title: 'You have blocked no one',
          message: 'You can block a member from the menu on their profile.',
        }}
      />
    </Screen>
  );
}
