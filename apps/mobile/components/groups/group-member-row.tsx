import type { Group, GroupMember } from '@rung/shared/groups';
import type { ReactElement } from 'react';
import { askToConfirm } from '@/lib/feedback';
import { useGroupWrite } from '@/lib/groups';
import { Button, StatusPill } from '../kit';
import { MemberRowCard } from '../safety/member-row-card';

export function GroupMemberRow({ group, member }: { group: Group; member: GroupMember }): ReactElement {
  const remove = useGroupWrite('removeMember');

  async function confirmRemoval(): Promise<void> {
    const confirmed = await askToConfirm({
      title: `Remove ${member.displayName}?`,
      message: 'They will not be able to rejoin. Their posts stay until you remove them.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (confirmed) remove.send({ params: { id: group.id, userId: member.id } });
  }

  if (member.role === 'owner')
    return <MemberRowCard member={member} trailing={<StatusPill label="Owner" tone="accent" />} />;
  return (
    <MemberRowCard
      member={member}
      trailing={
        group.role === 'owner' ? (
          <Button
            label="Remove"
            spokenLabel={`Remove ${member.displayName}`}
            size="small"
            variant="danger"
            onPress={confirmRemoval}
          />
        ) : undefined
      }
    />
  );
}
