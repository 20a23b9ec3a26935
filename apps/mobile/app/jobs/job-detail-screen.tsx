import type { ReactElement } from 'react';
import { UnsentNote } from '@/components/apply/unsent-note';
import { InvitationNotice } from '@/components/invitations/invitation-notice';
import { JobActions, NotOpenBanner } from '@/components/jobs/job-actions';
import { JobAd } from '@/components/jobs/job-ad';
import { JobSummary } from '@/components/jobs/job-summary';
import { Loaded, Screen } from '@/components/kit';
import { isFinal } from '@/lib/api';
import { SimilarJobs } from '@/components/matching/similar-jobs';
import { YourFit } from '@/components/matching/your-fit';
import { ReportButton } from '@/components/safety/report-button';
import { useJob } from '@/lib/jobs';

export default function JobDetailScreen({ vacancyId }: { vacancyId: string }): ReactElement {
  const read = useJob(vacancyId);
  return (
    <Screen
      footer={read.data && !isFinal(read.error) && <JobActions job={read.data} />}
      onRefresh={read.refetch}
    >
      <Loaded read={read}>
        {(job) => (
          <>
            <NotOpenBanner job={job} />
            {job.status === 'closed' && <UnsentNote vacancyId={job.id} />}
            <InvitationNotice vacancyId={job.id} />
            <JobSummary job={job} />
            {job.match && job.status === 'open' && <YourFit match={job.match} />}
            <JobAd job={job} />
            <SimilarJobs vacancyId={job.id} />
            {job.status !== 'draft' && <ReportButton targetType="vacancy" targetId={job.id} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
