import { appLinks } from '@rung/shared/links';
import type { PostComment } from '@rung/shared/posts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { askToConfirm } from '@/lib/feedback';
import { go } from '@/lib/navigation';
import { useEraseComment } from '@/lib/posts';
import { useMember } from '@/lib/session';
import { formatAgo } from '@/lib/time';
import { Card, IconButton } from '../kit';
import { Byline } from './byline';
import { LinkedText } from './linked-text';

export function CommentCard({
  comment,
  onReply,
}: {
  comment: PostComment;
  onReply: () => void;
}): ReactElement {
  const { id, author, postId } = comment;
  const own = useMember().id === author.id;
  const erase = useEraseComment(postId);

  async function confirmErase(): Promise<void> {
    if (await askToConfirm({ title: 'Delete this comment?', confirmLabel: 'Delete', destructive: true })) {
      erase.send({ params: { id } });
    }
  }

  return (
    <View className={comment.parentId ? 'ml-3 border-l-2 border-line pl-3' : ''}>
      <Card
        corner={
          <>
            <IconButton
              label={`Reply to ${author.displayName}`}
              icon="arrow-undo-outline"
              tone="accent"
              onPress={onReply}
            />
            {own ? (
              <IconButton
                label="Delete your comment"
                icon="trash-outline"
                tone="muted"
                onPress={confirmErase}
              />
            ) : (
              <IconButton
                label={`Report the comment by ${author.displayName}`}
                icon="flag-outline"
                tone="muted"
                onPress={() => go('Report', { targetType: 'comment', targetId: id })}
              />
            )}
          </>
        }
      >
        <Byline
          name={author.displayName}
          imageUrl={author.photoUrl}
          detail={formatAgo(comment.createdAt)}
          path={appLinks.member(author.id)}
          className="mr-20"
        />
        <LinkedText text={comment.text} />
      </Card>
    </View>
  );
}
