import { appLinks } from '@rung/shared/links';
import type { Organization } from '@rung/shared/organizations';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { EmptyCard, Loaded, Screen } from '@/components/kit';
import { openPath } from '@/lib/navigation';
import { useCurrentOrganization } from '@/lib/organizations';
import { TeamInvitations } from './team-invitations';

interface AsOrganizationProps {
  title: string;
  /** The whole screen. It starts afresh when the admin switches organization. */
  children: (organization: Organization) => ReactNode;
}

/** A screen that needs an organization. A member who has none is led to create one. */
export function AsOrganization({ title, children }: AsOrganizationProps): ReactElement {
  const { organization, read } = useCurrentOrganization();
  if (organization) return <Fragment key={organization.id}>{children(organization)}</Fragment>;
  return (
    <Screen eyebrow="Hire" title={title}>
      <TeamInvitations />
      <Loaded read={read}>
        {() => (
          <EmptyCard
            icon="business-outline"
            title="Start with your organization"
            message="Name it, write a vacancy, and see who matches. To join one that is already here, ask one of its admins to invite you."
            action={{ label: 'Create your organization', onPress: () => openPath(appLinks.newOrganization) }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
