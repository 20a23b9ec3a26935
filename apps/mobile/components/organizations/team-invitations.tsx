import type { TeamInvitation } from '@rung/shared/organizations';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Text } from '@/components/kit';
import { toast } from '@/lib/feedback';
import { go } from '@/lib/navigation';
import { switchOrganization, useTeamInvitations, useTeamWrite } from '@/lib/organizations';

function InvitationCard({ organization: { id: orgId, name }, inviterName }: TeamInvitation): ReactElement {
  const decline = useTeamWrite('decline');
  const accept = useTeamWrite('accept', () => {
    switchOrganization(orgId);
    toast(`You are now an admin of ${name}.`);
    go('Vacancies');
  });
  return (
    <Card stripe="warning">
      <Text variant="heading">Join the team at {name}</Text>
      <Text tone="muted">
        {inviterName} invited you to be an admin. You could publish vacancies and review applicants.
      </Text>
      <View className="mt-1 flex-row gap-2">
        <Button
          label="Accept"
          size="small"
          loading={accept.isPending}
          onPress={() => accept.send({ params: { orgId } })}
        />
        <Button
          label="Decline"
          size="small"
          variant="secondary"
          loading={decline.isPending}
          onPress={() => decline.send({ params: { orgId } })}
        />
      </View>
    </Card>
  );
}

/** The member's open invitations to be an admin: all of them, or one organization's. */
export function TeamInvitations({ orgId }: { orgId?: string }): ReactElement[] {
  return useTeamInvitations()
    .items.filter(({ organization }) => !orgId || organization.id === orgId)
    .map((invitation) => <InvitationCard key={invitation.organization.id} {...invitation} />);
}
