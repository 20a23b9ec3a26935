import type { ReactElement } from 'react';
import { PagedList, Screen, ScreenHeading } from '@/components/kit';
import { PostCard } from '@/components/posts/post-card';
import { usePostsBy } from '@/lib/posts';

export default function PostsScreen({ authorId }: { authorId: string }): ReactElement {
  const posts = usePostsBy(authorId);
  return (
    <Screen scroll={false}>
      <PagedList
        list={posts}
        keyOf={({ id }) => id}
        renderItem={(post) => <PostCard post={post} />}
        header={<ScreenHeading eyebrow={posts.items[0]?.author.name} title="Posts" />}
        empty={{
          icon: 'newspaper-outline',
          title: 'No posts yet',
          message: 'Anything that they share will appear here.',
        }}
      />
    </Screen>
  );
}
