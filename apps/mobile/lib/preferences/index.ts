import { type JobPreferences, preferenceRoutes } from '@rung/shared/preferences';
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
