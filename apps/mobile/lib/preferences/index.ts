import { jobRoutes } from '@rung/shared/jobs';
import { type JobPreferences, preferenceRoutes } from '@rung/shared/preferences';
import { commonestCurrency } from '@rung/shared/vacancies';
import { updateCached, useRead, useWrite, type Read, type Write } from '../api';

export function usePreferences(): Read<JobPreferences> {
  return useRead(preferenceRoutes.mine);
}

export function useChangePreferences(): Write<typeof preferenceRoutes.update> {
  return useWrite(preferenceRoutes.update, {
    invalidates: ['/vacancies/suggested'],
    onSuccess: (saved) => updateCached(preferenceRoutes.mine, () => saved),
  });
}

/** The currency that a member most likely means: their own, or that of most new jobs. Undefined while it is read. */
export function useUsualCurrency(): string | null | undefined {
  const preferences = usePreferences();
  const jobs = useRead(jobRoutes.search, { query: {} });
  if ([preferences, jobs].some(({ isLoading, isFetched }) => isLoading && !isFetched)) return undefined;
  return preferences.data?.currency ?? commonestCurrency(jobs.data?.items ?? []);
}
