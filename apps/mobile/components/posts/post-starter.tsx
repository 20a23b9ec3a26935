import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDraft } from '@/lib/drafts';
import { go } from '@/lib/navigation';
import { postDraftKey, useQueuedPosts, type PostDraft } from '@/lib/posts';
import { useMember } from '@/lib/session';
import { Avatar, Card, Icon, QueuedNote, Text } from '../kit';
import { PickedFiles } from './picked-files';

/** The way into the Composer, and under it the posts that are still waiting to be sent. */
export function PostStarter({ groupId }: { groupId?: string }): ReactElement {
  const { displayName, photoUrl } = useMember();
  const [draft] = useDraft<PostDraft | null>(postDraftKey(groupId), null);
  const queued = useQueuedPosts(groupId);
  const prompt = draft?.text || draft?.files.length ? 'Continue your draft' : 'Write a post';
  return (
    <>
      <Card flush label={prompt} onPress={() => go('Composer', groupId ? { groupId } : {})}>
        <View className="flex-row items-center gap-3 px-4 py-3">
          <Avatar name={displayName} url={photoUrl} size={36} />
          <Text tone="muted" className="flex-1">
            {prompt}
          </Text>
          <Icon name="create-outline" tone="accent" />
        </View>
      </Card>
      {queued.map((item) => (
        <Card key={item.id} stripe="muted" footer={<QueuedNote item={item} />}>
          {item.preview.text ? <Text numberOfLines={4}>{item.preview.text}</Text> : null}
          <PickedFiles files={item.preview.files} />
        </Card>
      ))}
    </>
  );
}
