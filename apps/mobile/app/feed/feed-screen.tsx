import type { Post } from '@rung/shared/posts';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { OrganizationsToFollow, PeopleToFollow } from '@/components/follows/follow-suggestions';
import { ArrivalOffer } from '@/components/jobs/arrival-offer';
import { Banner, PagedList, Screen } from '@/components/kit';
import { PostCard } from '@/components/posts/post-card';
import { PostStarter } from '@/components/posts/post-starter';
import { TodayPanel } from '@/components/today/today-panel';
import { useFeed } from '@/lib/posts';

type Row = Post | 'people' | 'organizations';

/** Suggestions follow the third and the eighth post, or the last one in a shorter feed. */
function withSuggestions(posts: Post[]): Row[] {
  if (posts.length === 0) return [];
  return [...posts.slice(0, 3), 'people', ...posts.slice(3, 8), 'organizations', ...posts.slice(8)];
}

function FeedRow({ row }: { row: Row }): ReactElement {
  if (row === 'people') return <PeopleToFollow limit={3} />;
  if (row === 'organizations') return <OrganizationsToFollow limit={3} />;
  return <PostCard post={row} />;
}

export default function FeedScreen(): ReactElement {
  const feed = useFeed();
  const rows = useMemo(() => withSuggestions(feed.items), [feed.items]);
  return (
    <Screen scroll={false}>
      <PagedList
        list={{ ...feed, items: rows }}
        keyOf={(row) => (typeof row === 'string' ? row : row.id)}
        kindOf={(row) => (typeof row === 'string' ? row : 'post')}
        renderItem={(row) => <FeedRow row={row} />}
        header={
          <>
            <ArrivalOffer />
            <TodayPanel />
            <PostStarter />
          </>
        }
        empty={
          <View className="gap-4">
            <Banner
              icon="people"
              title="No posts yet"
              message="Follow people and organizations to see what they share."
            />
            <PeopleToFollow />
            <OrganizationsToFollow />
          </View>
        }
      />
    </Screen>
  );
}
