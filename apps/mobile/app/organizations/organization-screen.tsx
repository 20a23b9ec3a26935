import type { OrganizationPage } from '@rung/shared/organizations';
import type { ReactElement } from 'react';
import { JobCard } from '@/components/jobs/job-card';
import { Loaded, PagedList, Screen, SectionHeading } from '@/components/kit';
import { OrganizationHeader } from '@/components/organizations/organization-header';
import { TeamInvitations } from '@/components/organizations/team-invitations';
import { VerificationNudge } from '@/components/organizations/verification-nudge';
import { useJobSearch } from '@/lib/jobs';
import { go } from '@/lib/navigation';
import { switchOrganization, useOrganization } from '@/lib/organizations';
import { useMember } from '@/lib/session';

function OrganizationWithJobs({ organization }: { organization: OrganizationPage }): ReactElement {
  const { id: orgId, adminIds, verified } = organization;
  const isAdmin = adminIds.includes(useMember().id);
  const writeVacancy = (): void => {
    switchOrganization(orgId);
    go('NewVacancy');
  };
  return (
    <PagedList
      list={useJobSearch({ orgId })}
      keyOf={({ id }) => id}
      renderItem={(job) => <JobCard job={job} />}
      header={
        <>
          <TeamInvitations orgId={orgId} />
          <OrganizationHeader organization={organization} isAdmin={isAdmin} />
          {isAdmin && !verified && <VerificationNudge orgId={orgId} />}
          <SectionHeading title="Open vacancies" />
        </>
      }
      empty={{
        icon: 'briefcase-outline',
        title: 'No open vacancies',
        message: isAdmin
          ? 'What you publish will appear here.'
          : 'Follow this organization to see its news in your Feed.',
        action: isAdmin ? { label: 'Write a vacancy', onPress: writeVacancy } : undefined,
      }}
    />
  );
}

export default function OrganizationScreen({ orgId }: { orgId: string }): ReactElement {
  const read = useOrganization(orgId);
  return (
    <Screen scroll={!read.data}>
      <Loaded read={read}>{(organization) => <OrganizationWithJobs organization={organization} />}</Loaded>
    </Screen>
  );
}
