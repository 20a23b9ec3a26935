import { MAX_COMMENT_LENGTH, type PostComment } from '@rung/shared/posts';
import { useRef, useState, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { JoinToComment } from '@/components/groups/join-to-comment';
import { Banner, Loaded, PagedList, Screen, SectionHeading, SendBox, Text } from '@/components/kit';
import { CommentCard } from '@/components/posts/comment-card';
import { PostCard } from '@/components/posts/post-card';
import { isFinal, toastFailure } from '@/lib/api';
import { useDraft } from '@/lib/drafts';
import { useAddComment, useComments, usePost } from '@/lib/posts';

export default function PostScreen({ postId }: { postId: string }): ReactElement {
  const post = usePost(postId);
  const comments = useComments(postId);
  const add = useAddComment(postId);
  const [text, setText, clearText] = useDraft(`comment/${postId}`, '');
  const [answered, setAnswered] = useState<PostComment>();
  const box = useRef<TextInput>(null);

  function startComment(on?: PostComment): void {
    setAnswered(on);
    box.current?.focus();
  }

  function send(): void {
    add.submit({ params: { id: postId }, body: { text, parentId: answered?.id } }).then(() => {
      clearText();
      setAnswered(undefined);
    }, toastFailure);
  }

  const top = (
    <Loaded read={post}>{(loaded) => <PostCard post={loaded} onComment={() => startComment()} />}</Loaded>
  );
  if (!post.data || isFinal(post.error)) return <Screen>{top}</Screen>;
  const { removed, groupId } = post.data;
  const form = (
    <View className="flex-1 gap-2">
      {answered && (
        <Banner
          icon="arrow-undo"
          message={`Replying to ${answered.author.displayName}`}
          onDismiss={() => setAnswered(undefined)}
        />
      )}
      <SendBox
        ref={box}
        label="Comment"
        limit={MAX_COMMENT_LENGTH}
        value={text}
        onChange={setText}
        onSend={send}
        sending={add.isPending}
      />
    </View>
  );
  return (
    <Screen
      scroll={false}
      footer={!removed && (groupId ? <JoinToComment groupId={groupId}>{form}</JoinToComment> : form)}
    >
      <PagedList
        list={comments}
        keyOf={({ id }) => id}
        renderItem={(comment) => <CommentCard comment={comment} onReply={() => startComment(comment)} />}
        header={
          <>
            {top}
            <SectionHeading title="Comments" />
          </>
        }
        empty={<Text tone="muted">No comments yet.</Text>}
      />
    </Screen>
  );
}
