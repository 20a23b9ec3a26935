import { applicationRoutes } from '@rung/shared/applications';
import { type JobDetail, type JobQuery, jobRoutes, type TypedFilter } from '@rung/shared/jobs';
import { call, usePagedRead, useRead, type PagedReadOf, type Read } from '../api';
import { useQueued, type OutboxItem } from '../outbox';

export type JobList = PagedReadOf<typeof jobRoutes.search>;

export function useJobSearch(query: Partial<JobQuery>): JobList {
  return usePagedRead(jobRoutes.search, { query }, { keepPrevious: true });
}

export function useJob(id: string): Read<JobDetail> {
  return useRead(jobRoutes.detail, { params: { id } }, { staleTime: 0 });
}

export async function completeFilter(filter: TypedFilter, q: string): Promise<string[]> {
  return (await call(jobRoutes.filterValues, { query: { filter, q } })).values;
}

/** The member's application for a vacancy, while it waits in the outbox. */
export function useUnsentApplication(
  vacancyId: string,
): Pick<OutboxItem, 'id' | 'label' | 'parked'> | undefined {
  return useQueued(applicationRoutes.submit).find(({ input }) => input.body.vacancyId === vacancyId);
}
