import type { ReactElement } from 'react';
import { OrganizationsToFollow, PeopleToFollow } from '@/components/follows/follow-suggestions';
import { Banner, Screen } from '@/components/kit';
import { invalidate } from '@/lib/api';
import { useMember } from '@/lib/session';

export default function FeedScreen(): ReactElement {
  const { displayName } = useMember();
  return (
    <Screen eyebrow="Feed" title={`Hello, ${displayName}`} onRefresh={() => invalidate(['/suggestions'])}>
      <Banner
        icon="people"
        title="No posts yet"
        message="Follow people and organizations to see what they share."
      />
      <PeopleToFollow />
      <OrganizationsToFollow />
    </Screen>
  );
}
