import { MAX_MESSAGE_LENGTH, type Thread } from '@rung/shared/chat';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { messageDraftKey, queueMessage } from '@/lib/chat';
import { useDraft } from '@/lib/drafts';
import { pickPhotos } from '@/lib/files';
import { IconButton, SendBox } from '../kit';
import { ReconnectingNote } from './reconnecting-note';

export function MessageBox({ thread }: { thread: Thread }): ReactElement {
  const [text, setText, clearText] = useDraft(messageDraftKey(thread.id), '');

  async function sendPhoto(): Promise<void> {
    const [photo] = await pickPhotos();
    if (photo) queueMessage(thread, { imageUrl: photo });
  }

  return (
    <View className="gap-2 border-t border-line bg-card p-2">
      <ReconnectingNote />
      <SendBox
        label="Message"
        limit={MAX_MESSAGE_LENGTH}
        value={text}
        onChange={(typed) => (typed ? setText(typed) : clearText())}
        onSend={() => queueMessage(thread, { text })}
        leading={<IconButton label="Send a photo" icon="image-outline" onPress={sendPhoto} />}
      />
    </View>
  );
}
