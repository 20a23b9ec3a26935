import type { RouteOutput } from '@rung/shared/core';
import { vacancyRoutes, type VacancyStatus } from '@rung/shared/vacancies';
import { usePagedRead, useRead, useWrite, type PagedReadOf, type Read, type Write } from '../api';

export const VACANCY_PATHS = ['/vacancies', '/hiring', '/search'];

export function useOwnVacancies(query: {
  orgId: string;
  status: VacancyStatus;
  q: string;
}): PagedReadOf<typeof vacancyRoutes.mine> {
  return usePagedRead(vacancyRoutes.mine, { query }, { keepPrevious: true });
}

/** An organization's newest vacancy, if it has one, and its counts by status. */
export function useLatestVacancy(orgId: string): Read<RouteOutput<typeof vacancyRoutes.mine>> {
  return useRead(vacancyRoutes.mine, { query: { orgId, limit: 1 } });
}

export function useVacancyWrite<Name extends Exclude<keyof typeof vacancyRoutes, 'mine'>>(
  name: Name,
  onSuccess?: () => unknown,
): Write<(typeof vacancyRoutes)[Name]> {
  return useWrite(vacancyRoutes[name], { invalidates: VACANCY_PATHS, onSuccess });
}
