import { followRoutes, followSuggestionRoutes, type FollowTarget } from '@rung/shared/follows';
import { create } from 'zustand';
import { usePagedRead, type PagedReadOf } from '../api';
import { enqueue, useQueued } from '../outbox';
import { useMember } from '../session';

export function useSuggestedPeople(limit = 5): PagedReadOf<typeof followSuggestionRoutes.people> {
  return usePagedRead(followSuggestionRoutes.people, { query: { limit } });
}

export function useSuggestedOrganizations(
  limit = 5,
): PagedReadOf<typeof followSuggestionRoutes.organizations> {
  return usePagedRead(followSuggestionRoutes.organizations, { query: { limit } });
}

/** What the server has confirmed since the app started. A followed suggestion stays in its list, and reads this. */
const useConfirmed = create<Record<string, boolean | undefined>>(() => ({}));

interface Following {
  following: boolean;
  /** The change is still in the outbox. */
  waiting: boolean;
  toggle: () => Promise<void>;
}

/** Whether the member follows someone, counting what is still in the outbox. `known` is the server's last word. */
export function useFollowing(target: FollowTarget, name: string, known: boolean | undefined): Following {
  const subject = `follow:${useMember().id}:${target.targetId}`;
  const confirmed = useConfirmed((all) => all[subject]);
  const queued = useQueued<(typeof followRoutes)[keyof typeof followRoutes]>(
    followRoutes.follow,
    followRoutes.unfollow,
  ).findLast((item) => item.subject === subject);
  const following = queued ? queued.endpoint.method === 'PUT' : (known ?? confirmed ?? false);

  async function toggle(): Promise<void> {
    useConfirmed.setState({ [subject]: !following });
    const { status } = await enqueue(
      following ? followRoutes.unfollow : followRoutes.follow,
      { params: target },
      {
        label: `${following ? 'Unfollowing' : 'Following'} ${name}`,
        subject,
        invalidates: ['/feed', '/users', `/organizations/${target.targetId}`, '/search', '/today'],
      },
    );
    if (status === 'refused') useConfirmed.setState({ [subject]: following });
  }

  return { following, waiting: queued !== undefined, toggle };
}
