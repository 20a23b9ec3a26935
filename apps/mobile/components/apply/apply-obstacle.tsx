import { statusForApplicant } from '@rung/shared/applications';
import type { JobDetail } from '@rung/shared/jobs';
import { appLinks } from '@rung/shared/links';
import type { ReactElement } from 'react';
import { NotOpenBanner } from '@/components/jobs/job-actions';
import { Card, EmptyCard, QueuedNote } from '@/components/kit';
import { useUnsentApplication } from '@/lib/jobs';
import { openPath } from '@/lib/navigation';
import { formatDay } from '@/lib/time';
import { UnsentNote } from './unsent-note';

/** Why the member cannot apply: they have, their application is on its way, or the vacancy is not open. */
export function ApplyObstacle({ job }: { job: JobDetail }): ReactElement {
  const unsent = useUnsentApplication(job.id);
  const { myApplication: sent } = job;
  if (unsent && !sent)
    return (
      <Card>
        <QueuedNote item={unsent} />
      </Card>
    );
  return (
    <>
      {sent ? (
        <EmptyCard
          icon="checkmark-circle"
          tone="success"
          title="Already applied"
          message={`You applied on ${formatDay(sent.createdAt)}. Status: ${statusForApplicant(sent).label}.`}
          action={{ label: 'View application', onPress: () => openPath(appLinks.application(sent.id)) }}
        />
      ) : (
        <NotOpenBanner job={job} />
      )}
      <UnsentNote vacancyId={job.id} />
    </>
  );
}
