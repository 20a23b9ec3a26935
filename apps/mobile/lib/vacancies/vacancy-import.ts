import type { RouteInput } from '@rung/shared/core';
import { type VacancyImportReport, vacancyImportRoutes as routes } from '@rung/shared/vacancy-import';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { call, useWrite, type Read, type Write } from '../api';
import type { PickedFile } from '../files';
import { VACANCY_PATHS } from './own-vacancies';

export type ImportQuery = NonNullable<RouteInput<typeof routes.run>['query']>;

/** What importing the file would do. It saves nothing. */
export function useImportPreview(file: PickedFile, query: ImportQuery): Read<VacancyImportReport> {
  return useQuery({
    queryKey: ['vacancy-import', file.pickedId, query],
    queryFn: ({ signal }) => call(routes.run, { file, query: { ...query, preview: true } }, { signal }),
    placeholderData: keepPreviousData,
    // Each read uploads the whole file.
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useVacancyImport(onSuccess: (report: VacancyImportReport) => void): Write<typeof routes.run> {
  return useWrite(routes.run, { invalidates: [...VACANCY_PATHS, '/organizations'], onSuccess });
}
