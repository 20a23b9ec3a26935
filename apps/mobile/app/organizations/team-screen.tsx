import type { Team, TeamMember } from '@rung/shared/organizations';
import { useState, type ReactElement } from 'react';
import { Button, Loaded, Screen, SectionHeading, Text } from '@/components/kit';
import { InviteAdminSheet } from '@/components/organizations/invite-admin-sheet';
import { MemberRowCard } from '@/components/safety/member-row-card';
import { askToConfirm } from '@/lib/feedback';
import { goBack } from '@/lib/navigation';
import { useOrganization, useTeam, useTeamWrite } from '@/lib/organizations';
import { useMember } from '@/lib/session';

function People({ orgId, team: { admins, invited } }: { orgId: string; team: Team }): ReactElement {
  const me = useMember();
  const remove = useTeamWrite('remove');
  const leave = useTeamWrite('remove', goBack);

  async function removeAdmin({ id: userId, displayName }: TeamMember): Promise<void> {
    const leaving = userId === me.id;
    const confirmed = await askToConfirm({
      title: leaving ? 'Leave this team?' : `Remove ${displayName}?`,
      message: `${leaving ? 'You' : 'They'} will lose access to its vacancies and applicants at once.`,
      confirmLabel: leaving ? 'Leave' : 'Remove',
      destructive: true,
    });
    if (confirmed) (leaving ? leave : remove).send({ params: { id: orgId, userId } });
  }

  const row = (person: TeamMember, label: string | false, onPress: () => unknown): ReactElement => (
    <MemberRowCard
      key={person.id}
      member={person}
      trailing={
        label ? (
          <Button
            label={label}
            spokenLabel={`${label}: ${person.displayName}`}
            variant="secondary"
            size="small"
            onPress={onPress}
          />
        ) : undefined
      }
    />
  );

  return (
    <>
      <SectionHeading title="Admins" />
      {admins.map((admin) =>
        row(admin, admins.length > 1 && (admin.id === me.id ? 'Leave' : 'Remove'), () => removeAdmin(admin)),
      )}
      {admins.length === 1 && (
        <Text variant="caption">You are the only admin, so you can leave once someone else has joined.</Text>
      )}
      {invited.length > 0 && <SectionHeading title="Invited" />}
      {invited.map((person) =>
        row(person, 'Take back', () => remove.send({ params: { id: orgId, userId: person.id } })),
      )}
    </>
  );
}

export default function TeamScreen({ orgId }: { orgId: string }): ReactElement {
  const team = useTeam(orgId);
  const [inviting, setInviting] = useState(false);
  return (
    <Screen
      width="narrow"
      eyebrow={useOrganization(orgId).data?.name}
      title="Team"
      subtitle="Admins publish vacancies, review applicants and edit the page."
      onRefresh={team.refetch}
      footer={
        team.isSuccess && (
          <Button
            label="Invite an admin"
            icon="person-add-outline"
            className="flex-1"
            onPress={() => setInviting(true)}
          />
        )
      }
    >
      <Loaded read={team}>{(people) => <People orgId={orgId} team={people} />}</Loaded>
      {inviting && team.data && (
        <InviteAdminSheet orgId={orgId} team={team.data} onClose={() => setInviting(false)} />
      )}
    </Screen>
  );
}
