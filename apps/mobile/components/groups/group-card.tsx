import { cleanLine, counted } from '@rung/shared/core';
import type { Group } from '@rung/shared/groups';
import type { ReactElement } from 'react';
import { go } from '@/lib/navigation';
import { Avatar, Card, IconRow } from '../kit';
import { MembershipButton } from './membership-button';

export function describeGroup({ memberCount, role }: Group): string {
  return counted(memberCount, 'member') + (role === 'owner' ? ' · You own it' : '');
}

export function GroupCard({ group }: { group: Group }): ReactElement {
  return (
    <Card flush>
      <IconRow
        label={group.name}
        detail={[describeGroup(group), cleanLine(group.description)].join('\n').trim()}
        detailLines={3}
        leading={<Avatar name={group.name} shape="square" />}
        onPress={() => go('Group', { groupId: group.id })}
        trailing={group.role ? undefined : <MembershipButton group={group} />}
      />
    </Card>
  );
}
