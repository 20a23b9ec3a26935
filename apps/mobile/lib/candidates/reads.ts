import {
  type Candidate,
  type CandidateCounts,
  type CandidateCriteria,
  candidateRoutes,
} from '@rung/shared/candidates';
import { type MemberProfile, memberRoutes } from '@rung/shared/profiles';
import { vacancyRoutes, type VacancySummary } from '@rung/shared/vacancies';
import { usePagedRead, useRead, useWrite, type PagedReadOf, type Read, type Write } from '../api';

/** What a candidate is being weighed against: a vacancy, the words of a search, or nothing. */
export interface Yardstick {
  orgId: string;
  vacancyId?: string;
  q?: string;
}

export interface CandidateLink extends Yardstick {
  userId: string;
  fieldId?: string;
}

export function useOpenVacancies(orgId: string): Read<{ items: VacancySummary[] }> {
  return useRead(vacancyRoutes.mine, { query: { orgId, status: 'open', limit: 100 } });
}

export function useVacancyMatches(
  vacancyId: string,
  query: { openToWork?: boolean; notAFit?: boolean },
): PagedReadOf<typeof candidateRoutes.forVacancy> {
  return usePagedRead(candidateRoutes.forVacancy, { params: { id: vacancyId }, query });
}

export function useCandidateSearch(
  orgId: string,
  criteria: CandidateCriteria,
): PagedReadOf<typeof candidateRoutes.search> {
  return usePagedRead(candidateRoutes.search, { query: { ...criteria, orgId } }, { keepPrevious: true });
}

export function useCandidateCounts(orgId: string, criteria: CandidateCriteria): Read<CandidateCounts> {
  return useRead(candidateRoutes.counts, { query: { ...criteria, orgId } }, { keepPrevious: true });
}

export function useCandidate(
  { userId, orgId, fieldId, vacancyId, q }: CandidateLink,
  enabled = true,
): Read<Candidate> {
  return useRead(
    candidateRoutes.detail,
    { params: { userId }, query: { orgId, fieldId, vacancyId, q } },
    { enabled },
  );
}

export function useFitVerdict<Name extends 'setAside' | 'restore'>(
  name: Name,
  vacancyId: string,
): Write<(typeof candidateRoutes)[Name]> {
  return useWrite(candidateRoutes[name], {
    invalidates: ['/candidates', `/vacancies/${vacancyId}/candidates`],
  });
}

/** Reading it counts as a view of the profile. */
export function useCandidateProfile(id: string): Read<MemberProfile> {
  return useRead(memberRoutes.profile, { params: { id } });
}
