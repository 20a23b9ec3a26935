import { useFocusEffect } from '@react-navigation/native';
import type { SuggestedPerson } from '@rung/shared/follows';
import { matchingRoutes, type SkillDemand } from '@rung/shared/matching';
import {
  type FeaturedItem,
  type PresenceFigures,
  type PresencePeriod,
  presenceRoutes,
  type PublicProfile,
  showcaseRoutes,
} from '@rung/shared/presence';
import { useCallback } from 'react';
import { invalidate, useRead, useWrite, type Read, type Write } from '../api';

/** The tab stays mounted while others follow and look, so it is read again on each return. */
export function usePresenceFigures(days: PresencePeriod): Read<PresenceFigures> {
  useFocusEffect(
    useCallback(() => void invalidate([presenceRoutes.figures.path, presenceRoutes.recommenders.path]), []),
  );
  return useRead(presenceRoutes.figures, { query: { days } }, { keepPrevious: true });
}

export function useRecommenders(): Read<{ items: SuggestedPerson[] }> {
  return useRead(presenceRoutes.recommenders);
}

export function useSkillsInDemand(fieldId: string): Read<SkillDemand> {
  return useRead(matchingRoutes.skillDemand, { params: { id: fieldId } });
}

export function useFeatured(userId: string): Read<{ items: FeaturedItem[] }> {
  return useRead(showcaseRoutes.featured, { params: { id: userId } });
}

export function useFeaturable(): Read<{ items: FeaturedItem[] }> {
  return useRead(showcaseRoutes.featurable, undefined, { staleTime: 0 });
}

export function useFeature(userId: string): Write<typeof showcaseRoutes.feature> {
  return useWrite(showcaseRoutes.feature, { invalidates: [`/users/${userId}/featured`] });
}

export function usePublicProfile(): Read<PublicProfile> {
  return useRead(showcaseRoutes.publicProfile);
}

export function useSavePublicProfile(): Write<typeof showcaseRoutes.savePublicProfile> {
  return useWrite(showcaseRoutes.savePublicProfile, { invalidates: ['/me/public-page'] });
}
