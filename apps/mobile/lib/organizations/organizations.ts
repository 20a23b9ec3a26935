import {
  type OrganizationPage,
  organizationRoutes,
  teamRoutes,
  verificationRoutes,
} from '@rung/shared/organizations';
import type { RouteOutput } from '@rung/shared/core';
import { usePagedRead, useRead, useWrite, type PagedReadOf, type Read, type Write } from '../api';

/** An organization's name and mark show on its vacancies, and its team decides who sees them. */
const invalidates = ['/organizations', '/team-invitations', '/vacancies'];

export function useOrganization(id: string): Read<OrganizationPage> {
  return useRead(organizationRoutes.page, { params: { id } });
}

export function useOrganizationWrite<Name extends 'create' | 'update'>(
  name: Name,
): Write<(typeof organizationRoutes)[Name]> {
  return useWrite(organizationRoutes[name], { invalidates });
}

export function useTeam(id: string): Read<RouteOutput<typeof teamRoutes.team>> {
  return useRead(teamRoutes.team, { params: { id } });
}

export function useTeamInvitations(): PagedReadOf<typeof teamRoutes.invitations> {
  return usePagedRead(teamRoutes.invitations, { query: { limit: 100 } });
}

export function useTeamWrite<Name extends 'invite' | 'remove' | 'accept' | 'decline'>(
  name: Name,
  onSuccess?: () => void,
): Write<(typeof teamRoutes)[Name]> {
  return useWrite(teamRoutes[name], { invalidates, onSuccess });
}

export function useVerificationStanding(id: string): Read<RouteOutput<typeof verificationRoutes.standing>> {
  return useRead(verificationRoutes.standing, { params: { id } });
}

export function useVerificationQueue(): PagedReadOf<typeof verificationRoutes.queue> {
  return usePagedRead(verificationRoutes.queue);
}

export function useVerificationWrite<Name extends 'request' | 'answer'>(
  name: Name,
): Write<(typeof verificationRoutes)[Name]> {
  return useWrite(verificationRoutes[name], { invalidates: [...invalidates, '/moderation'] });
}
