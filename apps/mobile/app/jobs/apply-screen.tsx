import { cvRoutes } from '@rung/shared/cvs';
import type { ReactElement } from 'react';
import { ApplyForm } from '@/components/apply/apply-form';
import { Loaded, Screen, Skeleton } from '@/components/kit';
import { isFinal, useRead } from '@/lib/api';
import { useJob } from '@/lib/jobs';

export default function ApplyScreen({ vacancyId }: { vacancyId: string }): ReactElement {
  const job = useJob(vacancyId);
  // Offline, the list of CVs may never come, and applying must not wait for it.
  const cvs = useRead(cvRoutes.mine);
  const awaitsCvs = cvs.isLoading && !cvs.isFetched;
  if (job.data && !isFinal(job.error) && !awaitsCvs)
    return <ApplyForm job={job.data} cvs={cvs.data?.items ?? []} />;
  return (
    <Screen width="narrow">
      <Loaded read={job}>{() => <Skeleton rows={2} />}</Loaded>
    </Screen>
  );
}
