import { MAX_MESSAGE_LENGTH } from '@rung/shared/chat';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { failureMessage } from '@/lib/api';
import { messageDraftKey, queueMessage } from '@/lib/chat';
import { useDraft } from '@/lib/drafts';
import { pickPhotos, uploadFile, type PickedFile } from '@/lib/files';
import { Banner, IconButton, ProgressBar, SendBox } from '../kit';
import { ReconnectingNote } from './reconnecting-note';

interface PhotoAttempt {
  file: PickedFile;
  progress?: number;
  failure?: string;
}

export function MessageBox({ threadId }: { threadId: string }): ReactElement {
  const [text, setText, clearText] = useDraft(messageDraftKey(threadId), '');
  const [photo, setPhoto] = useState<PhotoAttempt>();

  async function sendPhoto(file: PickedFile | undefined): Promise<void> {
    if (!file) return;
    setPhoto({ file, progress: 0 });
    try {
      const { url } = await uploadFile(file, { onProgress: (progress) => setPhoto({ file, progress }) });
      queueMessage({ threadId, imageUrl: url });
      setPhoto(undefined);
    } catch (error) {
      setPhoto({ file, failure: failureMessage(error) });
    }
  }

  return (
    <View className="gap-2 border-t border-line bg-card p-2">
      <ReconnectingNote />
      {photo?.progress !== undefined && <ProgressBar label="Uploading the photo" fraction={photo.progress} />}
      {photo?.failure ? (
        <Banner
          tone="danger"
          icon="alert-circle"
          title="The photo was not sent"
          message={photo.failure}
          action={{ label: 'Retry', onPress: () => sendPhoto(photo.file) }}
          onDismiss={() => setPhoto(undefined)}
        />
      ) : null}
      <SendBox
        label="Message"
        limit={MAX_MESSAGE_LENGTH}
        value={text}
        onChange={setText}
        onSend={() => {
          queueMessage({ threadId, text });
          clearText();
        }}
        leading={
          <IconButton
            label="Send a photo"
            icon="image-outline"
            disabled={photo?.progress !== undefined}
            onPress={async () => sendPhoto((await pickPhotos())[0])}
          />
        }
      />
    </View>
  );
}
