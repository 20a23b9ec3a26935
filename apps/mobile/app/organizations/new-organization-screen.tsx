import type { ReactElement } from 'react';
import { Button, Screen } from '@/components/kit';
import { FirstHireSteps } from '@/components/organizations/first-hire-steps';
import { OrganizationFields, useOrganizationForm } from '@/components/organizations/organization-fields';
import { TeamInvitations } from '@/components/organizations/team-invitations';
import { goInstead } from '@/lib/navigation';
import { switchOrganization, useOrganizationWrite } from '@/lib/organizations';
import { useMember } from '@/lib/session';

export default function NewOrganizationScreen(): ReactElement {
  const { control, submit, formState } = useOrganizationForm({ location: useMember().location });
  const create = useOrganizationWrite('create');
  const save = submit(async (_, body) => {
    switchOrganization((await create.submit({ body })).id);
    goInstead('NewVacancy');
  });
  return (
    <Screen
      width="narrow"
      eyebrow="Hire"
      title="Your organization"
      subtitle="Only the name is needed now. Its page is public."
      footer={
        <Button
          label="Create organization"
          className="flex-1"
          loading={formState.isSubmitting}
          onPress={save}
        />
      }
    >
      <TeamInvitations />
      <FirstHireSteps current="Organization" />
      <OrganizationFields control={control} />
    </Screen>
  );
}
