import type { Side } from '@rung/shared/applications';
import {
  OPPORTUNITY_STATUSES,
  opportunityRoutes,
  type OpportunityFilter,
  type OpportunityStatus,
} from '@rung/shared/opportunities';
import { readAhead, readListAhead, usePagedRead, type PagedReadOf } from '../api';

/** What a member's own change to an opportunity puts out of date. */
export const TRACKER_PATHS = ['/opportunities', '/applications'];
/** The same for an act that the other side of an application sees too. */
export const SHARED_PATHS = [...TRACKER_PATHS, '/hiring', '/vacancies'];

const GROUP_PAGE = 10;
const NEXT_UP_PAGE = 50;

export function deviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function useGroup(
  group: OpportunityStatus | undefined,
  filter: OpportunityFilter,
): PagedReadOf<typeof opportunityRoutes.list> {
  return usePagedRead(
    opportunityRoutes.list,
    { query: { ...filter, group, limit: GROUP_PAGE } },
    { keepPrevious: true },
  );
}

export function useNextUp(side: Side, enabled = true): PagedReadOf<typeof opportunityRoutes.nextUp> {
  return usePagedRead(opportunityRoutes.nextUp, { query: { side, limit: NEXT_UP_PAGE } }, { enabled });
}

/** Reads what the Applied and Saved tabs of My Applications open with. */
export async function readTrackerAhead(): Promise<void> {
  const filter = { archived: false };
  const { groups } = await readAhead(opportunityRoutes.counts, { query: filter });
  await readListAhead(opportunityRoutes.nextUp, { query: { side: 'applicant', limit: NEXT_UP_PAGE } });
  for (const group of OPPORTUNITY_STATUSES.filter((status) => groups[status] > 0))
    await readListAhead(opportunityRoutes.list, { query: { ...filter, group, limit: GROUP_PAGE } });
}
