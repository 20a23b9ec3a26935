import type { Route } from '@rung/shared/core';
import { useWrite, type Write } from '../api';

/** Matches follow from the profile, so jobs are read again with it. */
const PROFILE_PATHS = ['/me', '/users', '/vacancies'];

export function useProfileWrite<R extends Route>(route: R): Write<R> {
  return useWrite(route, { invalidates: PROFILE_PATHS });
}

/** The ids in order, after two of the records have changed places. */
export function swappedIds(records: readonly { id: string }[], one: string, other: string): string[] {
  return records.map(({ id }) => (id === one ? other : id === other ? one : id));
}
