import type { RouteOutput } from '@rung/shared/core';
import { recommendationRoutes as routes } from '@rung/shared/recommendations';
import { usePagedRead, useRead, useWrite, type PagedReadOf, type Read, type Write } from '../api';

const AFTER_A_CHANGE = { invalidates: ['/recommendations', '/recommendation-requests', '/users', '/today'] };

export function useIncomingRequests(): PagedReadOf<typeof routes.incoming> {
  return usePagedRead(routes.incoming, {}, { staleTime: 0 });
}

export function useReceivedRecommendations(): PagedReadOf<typeof routes.received> {
  return usePagedRead(routes.received, {}, { staleTime: 0 });
}

export function useEligibility(userId: string): Read<RouteOutput<typeof routes.eligibility>> {
  return useRead(routes.eligibility, { params: { userId } }, { staleTime: 0 });
}

export function useRecommendationWrite<Name extends 'request' | 'decline' | 'write' | 'setVisible'>(
  name: Name,
): Write<(typeof routes)[Name]> {
  return useWrite(routes[name], AFTER_A_CHANGE);
}
