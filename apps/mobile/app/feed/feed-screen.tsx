import { useFocusEffect } from '@react-navigation/native';
import type { Post } from '@rung/shared/posts';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { OrganizationsToFollow, PeopleToFollow } from '@/components/follows/follow-suggestions';
import { ArrivalOffer } from '@/components/jobs/arrival-offer';
import { Banner, PagedList, Screen } from '@/components/kit';
import { PostCard } from '@/components/posts/post-card';
import { PostStarter } from '@/components/posts/post-starter';
import { TodayPanel } from '@/components/today/today-panel';
import { useFeed, type PostList } from '@/lib/posts';

const CARDS = {
  empty: (
    <Banner
      icon="people"
      title="No posts yet"
      message="Follow people and organizations to see what they share."
    />
  ),
  filled: (
    <Banner
      icon="checkmark-circle"
      tone="success"
      title="Your Feed has begun"
      message="Follow as many as you like. Their posts are under these lists."
    />
  ),
  people: <PeopleToFollow />,
  organizations: <OrganizationsToFollow />,
  fewPeople: <PeopleToFollow limit={3} />,
  fewOrganizations: <OrganizationsToFollow limit={3} />,
};

type Row = Post | keyof typeof CARDS;

/** Suggestions lead while someone is choosing whom to follow. Later they follow the third and the eighth post. */
function withSuggestions(posts: Post[], choosing: boolean): Row[] {
  if (choosing) return [posts.length === 0 ? 'empty' : 'filled', 'people', 'organizations', ...posts];
  if (posts.length === 0) return [];
  return [...posts.slice(0, 3), 'fewPeople', ...posts.slice(3, 8), 'fewOrganizations', ...posts.slice(8)];
}

/** An empty Feed keeps its lists until the member leaves or posts, so that the first Follow does not take them away. */
function useChoosing({ items, firstPage }: PostList): boolean {
  const [wasChoosing, setWasChoosing] = useState(false);
  useFocusEffect(useCallback(() => setWasChoosing(false), []));
  const empty = firstPage !== undefined && items.length === 0;
  const choosing = empty || (wasChoosing && !items.some(({ own }) => own));
  if (choosing !== wasChoosing) setWasChoosing(choosing);
  return choosing;
}

export default function FeedScreen(): ReactElement {
  const feed = useFeed();
  const choosing = useChoosing(feed);
  const rows = useMemo(() => withSuggestions(feed.items, choosing), [feed.items, choosing]);
  return (
    <Screen scroll={false}>
      <PagedList
        list={{ ...feed, items: rows }}
        keyOf={(row) => (typeof row === 'string' ? row : row.id)}
        kindOf={(row) => (typeof row === 'string' ? row : 'post')}
        renderItem={(row) => (typeof row === 'string' ? CARDS[row] : <PostCard post={row} />)}
        header={
          <>
            <ArrivalOffer />
            <TodayPanel />
            <PostStarter />
          </>
        }
        empty={CARDS.empty}
      />
    </Screen>
  );
}
