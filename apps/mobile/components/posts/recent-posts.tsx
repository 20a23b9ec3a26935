import { counted } from '@rung/shared/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { go } from '@/lib/navigation';
import { usePostsBy } from '@/lib/posts';
import { formatAgo } from '@/lib/time';
import { Button, Card, IconRow, SectionHeading } from '../kit';
import { openingOf } from './opening';

const POSTS_SHOWN = 2;

/** The way from a profile to its posts. With none it takes no room. */
export function RecentPosts({ authorId }: { authorId: string }): ReactElement | null {
  const { items } = usePostsBy(authorId, POSTS_SHOWN);
  if (items.length === 0) return null;
  const seeAll = (
    <Button
      label="See all"
      spokenLabel="See all posts"
      variant="ghost"
      size="small"
      className="-my-2.5 -mr-3"
      onPress={() => go('Posts', { authorId })}
    />
  );
  return (
    <View className="gap-2">
      <SectionHeading title="Posts" action={seeAll} />
      <Card flush>
        {items.map(({ id, text, createdAt, likeCount, commentCount }) => (
          <IconRow
            key={id}
            icon="newspaper-outline"
            label={openingOf(text)}
            detail={`${formatAgo(createdAt)} · ${counted(likeCount, 'like')} · ${counted(commentCount, 'comment')}`}
            onPress={() => go('Post', { postId: id })}
          />
        ))}
      </Card>
    </View>
  );
}
