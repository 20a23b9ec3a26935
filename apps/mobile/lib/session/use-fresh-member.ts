import { memberRoutes } from '@rung/shared/profiles';
import { useEffect } from 'react';
import { useRead } from '../api';
import { updateMember } from './store';

/** Keeps `useMember` in step with `GET /me`. A cached answer may be older than the session's own copy. */
export function useFreshMember(): void {
  const { data: member, isFetchedAfterMount } = useRead(memberRoutes.me);
  useEffect(() => {
    if (member && isFetchedAfterMount) void updateMember(member);
  }, [member, isFetchedAfterMount]);
}
