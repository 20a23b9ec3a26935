import {
  type CandidateList,
  candidateListRoutes,
  candidateNoteRoutes,
  type CandidateSearch,
  candidateSearchRoutes,
  MAX_CANDIDATE_LISTS,
  MAX_CANDIDATE_SEARCHES,
} from '@rung/shared/candidates';
import { usePagedRead, useRead, useWrite, type PagedReadOf, type Read, type Write } from '../api';

export function useCandidateLists(orgId: string): Read<{ items: CandidateList[] }> {
  return useRead(candidateListRoutes.all, { params: { orgId }, query: { limit: MAX_CANDIDATE_LISTS } });
}

export function useListedCandidates(id: string): PagedReadOf<typeof candidateListRoutes.candidates> {
  return usePagedRead(candidateListRoutes.candidates, { params: { id } });
}

export function useListWrite<Name extends 'create' | 'rename' | 'remove' | 'add' | 'drop'>(
  name: Name,
  orgId: string,
): Write<(typeof candidateListRoutes)[Name]> {
  return useWrite(candidateListRoutes[name], {
    invalidates: [`/organizations/${orgId}/candidate-lists`, '/candidate-lists', '/candidates'],
  });
}

export function useCandidateNotes(
  orgId: string,
  userId: string,
): PagedReadOf<typeof candidateNoteRoutes.all> {
  return usePagedRead(candidateNoteRoutes.all, { params: { orgId, userId } });
}

export function useNoteWrite<Name extends 'add' | 'remove'>(
  name: Name,
  orgId: string,
): Write<(typeof candidateNoteRoutes)[Name]> {
  return useWrite(candidateNoteRoutes[name], {
    invalidates: [`/organizations/${orgId}/candidates`, '/candidates'],
  });
}

export function useCandidateSearches(orgId: string): Read<{ items: CandidateSearch[] }> {
  return useRead(candidateSearchRoutes.all, { params: { orgId }, query: { limit: MAX_CANDIDATE_SEARCHES } });
}

export function useSavedCandidateSearch(id = ''): Read<CandidateSearch> {
  return useRead(candidateSearchRoutes.detail, { params: { id } }, { enabled: id !== '' });
}

export function useCandidateSearchWrite<Name extends 'create' | 'update' | 'remove'>(
  name: Name,
  orgId: string,
): Write<(typeof candidateSearchRoutes)[Name]> {
  return useWrite(candidateSearchRoutes[name], {
    invalidates: [`/organizations/${orgId}/candidate-searches`],
  });
}
