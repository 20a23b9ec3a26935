import type { ReactElement } from 'react';
import { useSimilarJobs } from '@/lib/matching';
import { JobCard } from '../jobs/job-card';
import { SectionHeading } from '../kit';

/** An extra below the ad, so it shows nothing until there is something to show. */
export function SimilarJobs({ vacancyId }: { vacancyId: string }): ReactElement | null {
  const { items } = useSimilarJobs(vacancyId);
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeading title="Similar jobs" />
      {items.map((job) => (
        <JobCard key={job.id} job={job} />
      ))}
    </>
  );
}
