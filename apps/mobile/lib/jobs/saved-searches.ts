import { MAX_SAVED_SEARCHES, savedSearchRoutes as routes, type SavedSearch } from '@rung/shared/jobs';
import { usePagedRead, useRead, useWrite, type PagedReadOf, type Read, type Write } from '../api';
import { toast } from '../feedback';
import { go } from '../navigation';

const invalidates = [routes.list.path];

export function useSavedSearches(): PagedReadOf<typeof routes.list> {
  return usePagedRead(routes.list, { query: { limit: MAX_SAVED_SEARCHES } });
}

export function useSavedSearch(id: string): Read<SavedSearch> {
  return useRead(routes.detail, { params: { id } });
}

export function useSaveSearch(): Write<typeof routes.create> {
  return useWrite(routes.create, {
    invalidates,
    onSuccess: () =>
      toast('Saved. You will hear of new matches, at most once a day.', {
        action: { label: 'Manage', onPress: () => go('SavedSearches') },
      }),
  });
}

export function useSetSearchAlerts(): Write<typeof routes.update> {
  return useWrite(routes.update, { invalidates });
}

export function useDeleteSavedSearch(): Write<typeof routes.remove> {
  return useWrite(routes.remove, { invalidates });
}
