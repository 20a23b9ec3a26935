import { suggestedJobRoutes as routes, type SuggestedJob } from '@rung/shared/jobs';
import { call, invalidate, toastFailure, updateCached, usePagedRead, type PagedReadOf } from '../api';
import { toast } from '../feedback';

export function useSuggestedJobs(): PagedReadOf<typeof routes.list> {
  return usePagedRead(routes.list);
}

async function tell(route: typeof routes.dismiss | typeof routes.restore, id: string): Promise<void> {
  await call(route, { params: { id } }).catch(toastFailure);
  await invalidate([routes.list.path]);
}

/** "Not for me": the job leaves the suggestions at once, and can be brought back. */
export function dismissSuggestion({ id }: SuggestedJob): void {
  updateCached(routes.list, (page) => ({ ...page, items: page.items.filter((job) => job.id !== id) }));
  const dismissing = tell(routes.dismiss, id);
  toast('You will see fewer jobs like this.', {
    action: { label: 'Undo', onPress: () => void dismissing.then(() => tell(routes.restore, id)) },
  });
}
