import { describeCriteria, jobCriteria, type JobCriteria } from '@rung/shared/jobs';
import type { ReactElement } from 'react';
import { Button } from '@/components/kit';
import { useSavedSearches, useSaveSearch } from '@/lib/jobs';
import { go } from '@/lib/navigation';

export function SaveSearchButton({ criteria }: { criteria: JobCriteria }): ReactElement {
  const save = useSaveSearch();
  const isSaved = useSavedSearches().items.some(
    (search) => describeCriteria(search.criteria) === describeCriteria(criteria),
  );
  return (
    <Button
      label={isSaved ? 'Search saved' : 'Save search'}
      icon={isSaved ? 'notifications' : 'notifications-outline'}
      variant="ghost"
      size="small"
      className="-my-2.5 -mr-3"
      loading={save.isPending}
      onPress={() =>
        isSaved ? go('SavedSearches') : save.send({ body: { criteria: jobCriteria.parse(criteria) } })
      }
    />
  );
}
