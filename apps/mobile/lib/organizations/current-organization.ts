import { type Organization, organizationRoutes } from '@rung/shared/organizations';
import { useRead, type Read } from '../api';
import { saveDraft, useDraft } from '../drafts';

const CHOICE_KEY = 'current-organization';

export interface CurrentOrganization {
  /** The one that the admin is working as. Undefined while loading, and for a member who has none. */
  organization: Organization | undefined;
  organizations: Organization[];
  /** For `<Loaded>`. */
  read: Read<unknown>;
}

/** The choice is kept on the device, for each account. */
export function switchOrganization(orgId: string): void {
  saveDraft(CHOICE_KEY, orgId);
}

export function useCurrentOrganization(): CurrentOrganization {
  const read = useRead(organizationRoutes.mine, { query: { limit: 100 } });
  const [chosenId] = useDraft<string | null>(CHOICE_KEY, null);
  const organizations = read.data?.items ?? [];
  const organization = organizations.find(({ id }) => id === chosenId) ?? organizations[0];
  return { organization, organizations, read };
}
