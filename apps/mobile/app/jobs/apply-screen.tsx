import type { ReactElement } from 'react';
import { ApplyForm } from '@/components/apply/apply-form';
import { isFinal, Loaded, Screen } from '@/components/kit';
import { useJob } from '@/lib/jobs';

export default function ApplyScreen({ vacancyId }: { vacancyId: string }): ReactElement {
  const job = useJob(vacancyId);
  if (job.data && !isFinal(job.error)) return <ApplyForm job={job.data} />;
  return (
    <Screen width="narrow">
      <Loaded read={job}>{() => null}</Loaded>
    </Screen>
  );
}
