import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Button, Card, IconButton, IconRow, SectionHeading } from '@/components/kit';
import { useJob } from '@/lib/jobs';
import { useArrival } from '@/lib/jobs/arrival';
import { go } from '@/lib/navigation';
import { useOrganization } from '@/lib/organizations';
import { FollowButton } from '../follows/follow-button';
import { JobCard } from './job-card';

function JobOffer({ vacancyId, dismiss }: { vacancyId: string; dismiss: () => void }): ReactElement | null {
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

function OrganizationOffer({ orgId, dismiss }: { orgId: string; dismiss: () => void }): ReactElement | null {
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
        trailing={
          <>
            <FollowButton targetType="org" targetId={orgId} name={name} following={following} />
            <IconButton label={`Dismiss ${name}`} icon="close" tone="muted" onPress={dismiss} />
          </>
        }
      />
    </Card>
  );
}

/** The job or organization whose link led a newcomer through sign-up. The Feed offers it first. */
export function ArrivalOffer(): ReactElement | null {
  const { vacancyId, orgId, dismiss } = useArrival();
  if (vacancyId) return <JobOffer vacancyId={vacancyId} dismiss={dismiss} />;
  return orgId ? <OrganizationOffer orgId={orgId} dismiss={dismiss} /> : null;
}
