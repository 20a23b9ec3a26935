import { counted } from '@rung/shared/core';
import { appLinks } from '@rung/shared/links';
import type { Post } from '@rung/shared/posts';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { showActions } from '@/lib/feedback';
import { shareLink } from '@/lib/files';
import { go, goBack } from '@/lib/navigation';
import { endPost, toggleLike } from '@/lib/posts';
import { useLargeText } from '@/lib/theme';
import { formatAgo } from '@/lib/time';
import { Banner, Button, Card, IconButton, Text } from '../kit';
import { Byline } from './byline';
import { LinkedText } from './linked-text';
import { PostMediaGrid } from './post-media';

const LINES_IN_A_LIST = 8;

interface PostCardProps {
  post: Post;
  /** Given on the post's own page, where it shows in full. */
  onComment?: () => void;
  /** Inside its group, the group need not be named. */
  inGroup?: boolean;
}

export function PostCard({ post, onComment, inGroup }: PostCardProps): ReactElement {
  const { id, author, authorId, authorType, groupId, groupName, liked, likeCount, commentCount } = post;
  const open = onComment ?? ((): void => go('Post', { postId: id }));
  const end = async (how: 'erase' | 'remove'): Promise<unknown> =>
    (await endPost(id, how)) && onComment && goBack();
  const organization = authorType === 'org';

  function offerActions(): void {
    showActions(`Post by ${author.name}`, [
      !!groupId &&
        !inGroup && {
          label: `Open ${groupName}`,
          icon: 'people-outline',
          onPress: () => go('Group', { groupId }),
        },
      post.own && {
        label: 'Delete post',
        icon: 'trash-outline',
        destructive: true,
        onPress: () => end('erase'),
      },
      post.removable &&
        !post.own && {
          label: 'Remove from group',
          icon: 'eye-off-outline',
          destructive: true,
          onPress: () => end('remove'),
        },
      !post.own && {
        label: 'Report',
        icon: 'flag-outline',
        onPress: () => go('Report', { targetType: 'post', targetId: id }),
      },
    ]);
  }

  const action = { size: 'small', variant: 'ghost', className: useLargeText() ? 'grow' : 'flex-1' } as const;
  return (
    <Card
      corner={
        <IconButton
          label={`More for the post by ${author.name}`}
          icon="ellipsis-horizontal"
          tone="muted"
          onPress={offerActions}
        />
      }
      footer={
        !post.removed && (
          <View className="-mx-2 -my-1 flex-1 flex-row flex-wrap">
            <Button
              {...action}
              label={likeCount > 0 ? String(likeCount) : 'Like'}
              spokenLabel={`${liked ? 'Liked' : 'Like'}, ${counted(likeCount, 'like')}`}
              icon={liked ? 'heart' : 'heart-outline'}
              onPress={() => toggleLike(post)}
            />
            <Button
              {...action}
              label={commentCount > 0 ? String(commentCount) : 'Comment'}
              spokenLabel={`Comment, ${counted(commentCount, 'comment')}`}
              icon="chatbubble-outline"
              onPress={open}
            />
            <Button
              {...action}
              label="Share"
              icon="share-outline"
              onPress={() => shareLink(appLinks.post(id), `Post by ${author.name}`)}
            />
          </View>
        )
      }
    >
      <Byline
        name={author.name}
        imageUrl={author.imageUrl}
        detail={[formatAgo(post.createdAt), groupName && !inGroup ? `in ${groupName}` : author.headline]
          .filter(Boolean)
          .join(' · ')}
        path={(organization ? appLinks.organization : appLinks.member)(authorId)}
        organization={organization}
        className="mr-9"
      />
      {post.removed && (
        <Banner tone="warning" icon="eye-off" message="This post was removed. Only you can see it." />
      )}
      {post.text && onComment ? <LinkedText text={post.text} /> : null}
      {post.text && !onComment ? (
        <Pressable role="link" onPress={open} className="active:opacity-70">
          <Text numberOfLines={LINES_IN_A_LIST}>{post.text}</Text>
        </Pressable>
      ) : null}
      <PostMediaGrid media={post.media} />
    </Card>
  );
}
