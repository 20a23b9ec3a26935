import { groupRoutes, type Group } from '@rung/shared/groups';
import { usePagedRead, useRead, useWrite, type PagedReadOf, type Read, type Write } from '../api';

const AFTER_A_CHANGE = { invalidates: ['/groups', '/feed'] };

export function useJoinedGroups(limit?: number): PagedReadOf<typeof groupRoutes.mine> {
  return usePagedRead(groupRoutes.mine, { query: { limit } });
}

export function useSuggestedGroups(limit?: number): PagedReadOf<typeof groupRoutes.suggested> {
  return usePagedRead(groupRoutes.suggested, { query: { limit } });
}

export function useGroup(id: string): Read<Group> {
  return useRead(groupRoutes.detail, { params: { id } });
}

export function useGroupMembers(id: string): PagedReadOf<typeof groupRoutes.members> {
  return usePagedRead(groupRoutes.members, { params: { id } });
}

export function useGroupWrite<Name extends 'create' | 'join' | 'leave' | 'removeMember'>(
  name: Name,
): Write<(typeof groupRoutes)[Name]> {
  return useWrite(groupRoutes[name], AFTER_A_CHANGE);
}
