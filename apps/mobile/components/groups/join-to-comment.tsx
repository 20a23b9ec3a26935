import type { ReactNode } from 'react';
import { useGroup } from '@/lib/groups';
import { Text } from '../kit';
import { MembershipButton } from './membership-button';

/** Offers Join in place of the comment box, before someone outside the group has typed anything. */
export function JoinToComment({ groupId, children }: { groupId: string; children: ReactNode }): ReactNode {
  const { data: group } = useGroup(groupId);
  if (!group || group.role) return children;
  return (
    <>
      <Text tone="muted" className="flex-1">
        Join {group.name} to comment.
      </Text>
      <MembershipButton group={group} />
    </>
  );
}
