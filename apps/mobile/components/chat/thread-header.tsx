import type { Thread } from '@rung/shared/chat';
import { appLinks } from '@rung/shared/links';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openPath } from '@/lib/navigation';
import { useLargeText } from '@/lib/theme';
import { Avatar, IconRow } from '../kit';
import { MemberMenuButton } from '../safety/member-menu-button';

export function ThreadHeader({ thread: { member, online } }: { thread: Thread }): ReactElement {
  // It stays in view, so it must leave room for the messages.
  const headline = useLargeText() ? undefined : member.headline;
  return (
    <View className="border-b border-line bg-card">
      <IconRow
        label={member.displayName}
        detail={online ? 'Online' : headline}
        leading={<Avatar name={member.displayName} url={member.photoUrl} size={40} />}
        onPress={() => openPath(appLinks.member(member.id))}
        trailing={<MemberMenuButton member={member} />}
      />
    </View>
  );
}
