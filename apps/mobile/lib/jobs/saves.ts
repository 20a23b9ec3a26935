import type { Page } from '@rung/shared/core';
import { jobRoutes, suggestedJobRoutes, type ListedJob } from '@rung/shared/jobs';
import { saveRoutes } from '@rung/shared/opportunities';
import { call, queryClient, updateCached } from '../api';
import { readKey } from '../api/cache';
import { enqueue, useQueued } from '../outbox';

export type SavableJob = Pick<ListedJob, 'id' | 'title' | 'saved'>;

/** Changes a job wherever it is cached. Reading a long list again would be slow, and could move the reader's place. */
function updateCachedJob(id: string, changes: Pick<ListedJob, 'saved'>): void {
  const changed = <Job extends { id: string }>(job: Job): Job =>
    job.id === id ? { ...job, ...changes } : job;
  updateCached(jobRoutes.detail, changed);
  const changedPage = <Jobs extends Page<ListedJob>>(page: Jobs): Jobs => ({
    ...page,
    items: page.items.map(changed),
  });
  updateCached(jobRoutes.search, changedPage);
  updateCached(suggestedJobRoutes.list, changedPage);
  updateCached(suggestedJobRoutes.similar, changedPage);
}

/** A job that is saved from a list is read at once, so that it can be opened and applied to offline. */
function keepForOffline(id: string): void {
  const input = { params: { id } };
  void queryClient.prefetchQuery({
    queryKey: readKey(jobRoutes.detail, input, 'one'),
    queryFn: () => call(jobRoutes.detail, input),
  });
}

/** Whether a job is saved, counting what is still in the outbox. */
export function useSaving(job: SavableJob): { saved: boolean; toggle: () => Promise<void> } {
  const subject = `save:${job.id}`;
  const queued = useQueued<(typeof saveRoutes)[keyof typeof saveRoutes]>(
    saveRoutes.save,
    saveRoutes.unsave,
  ).findLast((item) => item.subject === subject);
  const saved = queued ? queued.endpoint.method === 'PUT' : job.saved;

  async function toggle(): Promise<void> {
    const sending = enqueue(
      saved ? saveRoutes.unsave : saveRoutes.save,
      { params: { id: job.id } },
      {
        label: `${saved ? 'Unsaving' : 'Saving'} ${job.title}`,
        subject,
        invalidates: ['/opportunities', `/vacancies/${job.id}`],
      },
    );
    updateCachedJob(job.id, { saved: !saved });
    const { status } = await sending;
    if (status === 'refused') updateCachedJob(job.id, { saved });
    if (status === 'sent' && !saved) keepForOffline(job.id);
  }

  return { saved, toggle };
}
