import type { MemberSummary } from '@rung/shared/profiles';
import type { ReactElement } from 'react';
import { showActions } from '@/lib/feedback';
import { go } from '@/lib/navigation';
import { setBlocked } from '@/lib/safety';
import { IconButton } from '../kit';

export function MemberMenuButton({ member }: { member: MemberSummary }): ReactElement {
  const offer = (): void =>
    showActions(member.displayName, [
      { label: 'See posts', icon: 'newspaper-outline', onPress: () => go('Posts', { authorId: member.id }) },
      {
        label: 'Report',
        icon: 'flag-outline',
        onPress: () => go('Report', { targetType: 'member', targetId: member.id }),
      },
      { label: 'Block', icon: 'ban-outline', destructive: true, onPress: () => setBlocked(member, true) },
    ]);
  return <IconButton label={`More for ${member.displayName}`} icon="ellipsis-horizontal" onPress={offer} />;
}
