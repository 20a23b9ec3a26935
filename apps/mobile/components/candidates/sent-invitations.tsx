import type { SentInvitation } from '@rung/shared/invitations';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShownPerson } from '@/lib/hiring/hidden-names';
import { useSentInvitations } from '@/lib/invitations';
import { formatAgo } from '@/lib/time';
import { Avatar, Card, IconRow, PagedList } from '../kit';
import { InvitationPill } from './candidate-marks';
import type { Desk } from './candidate-rows';

function InvitationRow({ desk, invitation }: { desk: Desk; invitation: SentInvitation }): ReactElement {
  const { userId, vacancyId, status, createdAt, answeredAt } = invitation;
  const { displayName, photoUrl } = useShownPerson(invitation.member);
  return (
    <Card flush selected={userId === desk.openedId}>
      <IconRow
        label={displayName}
        detail={answeredAt ? `Answered ${formatAgo(answeredAt)}` : `Sent ${formatAgo(createdAt)}`}
        leading={<Avatar name={displayName} url={photoUrl} />}
        trailing={
          <View>
            <InvitationPill status={status} />
          </View>
        }
        onPress={() => desk.open({ orgId: desk.orgId, userId, vacancyId })}
      />
    </Card>
  );
}

export function SentInvitations({ desk, vacancyId }: { desk: Desk; vacancyId: string }): ReactElement {
  return (
    <PagedList
      list={useSentInvitations(vacancyId)}
      keyOf={({ id }) => id}
      renderItem={(invitation) => <InvitationRow desk={desk} invitation={invitation} />}
      width="full"
      empty={{
        icon: 'paper-plane-outline',
        title: 'No invitations yet',
        message: 'Tick your best matches and invite them to apply. Their answers will appear here.',
      }}
    />
  );
}
