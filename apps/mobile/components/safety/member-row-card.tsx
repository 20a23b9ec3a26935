import { appLinks } from '@rung/shared/links';
import type { MemberSummary } from '@rung/shared/profiles';
import type { ReactElement, ReactNode } from 'react';
import { openPath } from '@/lib/navigation';
import { Avatar, Card, IconRow } from '../kit';

/** A member in a list, leading to their profile. */
export function MemberRowCard({
  member,
  trailing,
}: {
  member: MemberSummary;
  trailing?: ReactNode;
}): ReactElement {
  return (
    <Card flush>
      <IconRow
        label={member.displayName}
        detail={member.headline}
        leading={<Avatar name={member.displayName} url={member.photoUrl} />}
        onPress={() => openPath(appLinks.member(member.id))}
        trailing={trailing}
      />
    </Card>
  );
}
