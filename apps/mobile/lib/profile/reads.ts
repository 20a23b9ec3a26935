import { matchingRoutes } from '@rung/shared/matching';
import { fieldStrength, memberRoutes, type MemberProfile, type Strength } from '@rung/shared/profiles';
import { searchRoutes, type SearchHit } from '@rung/shared/search';
import { useRead, type Read } from '../api';
import { useDebounced } from '../use-debounced';

export type ProfileField = MemberProfile['fields'][number];

const SUGGESTED_ORGANIZATIONS = 4;

export function useMemberProfile(userId: string): Read<MemberProfile> {
  return useRead(memberRoutes.profile, { params: { id: userId } });
}

/** The field with this id, or else the first. */
export function fieldOf({ fields }: MemberProfile, fieldId: string | undefined): ProfileField | undefined {
  return fields.find(({ id }) => id === fieldId) ?? fields[0];
}

export function useStrength(profile: MemberProfile, field: ProfileField): Strength {
  const demand = useRead(matchingRoutes.skillDemand, { params: { id: field.id } });
  return fieldStrength(profile, field, demand.data?.skills);
}

export function useOrganizationsNamed(typed: string): SearchHit[] {
  const q = useDebounced(typed.trim());
  const query = { q, kind: 'organization', limit: SUGGESTED_ORGANIZATIONS } as const;
  const { data } = useRead(searchRoutes.everything, { query }, { enabled: q !== '', keepPrevious: true });
  // Most employers are not on Rung, and an unknown name is no typo.
  return q === '' || !data || data.correctedQuery ? [] : data.items;
}
