import { suggestedJobRoutes as routes, type SuggestedJob } from '@rung/shared/jobs';
import type { OwnMember } from '@rung/shared/profiles';
import { call, invalidate, toastFailure, updateCached, usePagedRead, type PagedReadOf } from '../api';
import { useDraft } from '../drafts';
import { toastWithUndo } from '../feedback';
import { useMember } from '../session';

type OwnField = OwnMember['fields'][number];

/** The one field that suggestions keep to, if the member has chosen one. It is remembered on the device. */
export function useSuggestionField(): [field: OwnField | undefined, choose: (fieldId: string) => void] {
  const [chosenId, choose] = useDraft('suggestion-field', '');
  const { fields } = useMember();
  return [fields.length > 1 ? fields.find(({ id }) => id === chosenId) : undefined, choose];
}

export function useSuggestedJobs(): PagedReadOf<typeof routes.list> {
  const [field] = useSuggestionField();
  return usePagedRead(routes.list, { query: { fieldId: field?.id } });
}

async function tell(route: typeof routes.dismiss | typeof routes.restore, id: string): Promise<void> {
  await call(route, { params: { id } }).catch(toastFailure);
  await invalidate([routes.list.path]);
}

/** "Not for me": the job leaves the suggestions at once, and can be brought back. */
export function dismissSuggestion({ id }: SuggestedJob): void {
  updateCached(routes.list, (page) => ({ ...page, items: page.items.filter((job) => job.id !== id) }));
  const dismissing = tell(routes.dismiss, id);
  toastWithUndo(
    'You will see fewer jobs like this.',
    () => void dismissing.then(() => tell(routes.restore, id)),
  );
}
