import { type SearchKind, searchRoutes } from '@rung/shared/search';
import { usePagedRead, type PagedReadOf } from '../api';

export function useSearchResults(q: string, kind?: SearchKind): PagedReadOf<typeof searchRoutes.everything> {
  return usePagedRead(
    searchRoutes.everything,
    { query: { q, kind } },
    { keepPrevious: true, enabled: q !== '' },
  );
}
