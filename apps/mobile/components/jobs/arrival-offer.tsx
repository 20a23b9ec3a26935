import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Button, Card, IconRow, SectionHeading } from '@/components/kit';
import { useJob } from '@/lib/jobs';
import { destinationOf, go, useArrivalPath } from '@/lib/navigation';
import { useOrganization } from '@/lib/organizations';
import { FollowButton } from '../follows/follow-button';
import { JobCard } from './job-card';

const dismiss = (): void => useArrivalPath.setState(null);

function JobOffer({ vacancyId }: { vacancyId: string }): ReactElement | null {
  const job = useJob(vacancyId).data;
  if (!job || job.myApplication) return null;
  return (
    <View className="gap-2">
      <SectionHeading title="The job you came for" />
      <JobCard
        job={job}
        footer={
          <>
            <Button label="Not now" variant="ghost" size="small" onPress={dismiss} />
            <Button
              label="Apply"
              spokenLabel={`Apply for ${job.title}`}
              size="small"
              disabled={job.status !== 'open'}
              onPress={() => go('Apply', { vacancyId })}
            />
          </>
        }
      />
    </View>
  );
}

function OrganizationOffer({ orgId }: { orgId: string }): ReactElement | null {
  const organization = useOrganization(orgId).data;
  if (!organization) return null;
  const { name, logoUrl, following } = organization;
  return (
    <Card flush stripe="accent">
      <IconRow
        label={name}
        detail="The page that brought you here"
        leading={<Avatar name={name} url={logoUrl} shape="square" />}
        onPress={() => go('Organization', { orgId })}
        trailing={<FollowButton targetType="org" targetId={orgId} name={name} following={following} />}
      />
    </Card>
  );
}

/** The job or organization whose link led a newcomer through sign-up. The Feed offers it first. */
export function ArrivalOffer(): ReactElement | null {
  const path = useArrivalPath();
  const { vacancyId, orgId } = ((path && destinationOf(path)?.params) || {}) as {
    vacancyId?: string;
    orgId?: string;
  };
  if (vacancyId) return <JobOffer vacancyId={vacancyId} />;
  return orgId ? <OrganizationOffer orgId={orgId} /> : null;
}
