import type { MemberProfile } from '@rung/shared/profiles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { go } from '@/lib/navigation';
import { useMember } from '@/lib/session';
import { MessageButton } from '../chat';
import { FollowButton } from '../follows/follow-button';
import { Button } from '../kit';
import { RecommendationButtons } from '../recommendations/recommendation-buttons';
import { MemberMenuButton } from '../safety/member-menu-button';

export function OwnProfileActions({ fieldId }: { fieldId: string }): ReactElement {
  const { audience } = useMember();
  const look = { size: 'small', className: 'grow' } as const;
  return (
    <>
      <Button {...look} label="Edit profile" onPress={() => go('ProfileEditor', { fieldId })} />
      {audience === 'professional' ? (
        <Button {...look} label="Share" variant="secondary" onPress={() => go('Presence')} />
      ) : (
        <Button {...look} label="Import a CV" variant="secondary" onPress={() => go('ProfileImport')} />
      )}

      <Button {...look} label="My CVs" variant="secondary" onPress={() => go('Cvs')} />
    </>
  );
}

export function MemberActions({ member }: { member: MemberProfile }): ReactElement {
  return (
    <>
      <View className="w-full flex-row items-center gap-2">
        <FollowButton
          targetType="user"
          targetId={member.id}
          name={member.displayName}
          following={member.following}
          className="flex-1"
        />
        <MessageButton userId={member.id} size="small" className="flex-1" />
        <MemberMenuButton member={member} />
      </View>
      <RecommendationButtons member={member} />
    </>
  );
}
