import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { MessageBox } from '@/components/chat/message-box';
import { MessageList } from '@/components/chat/message-list';
import { ThreadHeader } from '@/components/chat/thread-header';
import { ErrorCard, OfflineCard, Screen, Skeleton } from '@/components/kit';
import { isFinal } from '@/lib/api';
import { useMessages, useThread } from '@/lib/chat';
import { sendLive, useSocketStatus } from '@/lib/live';

const watchFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** Marks messages read only while someone can be looking at them. */
function useReading(threadId: string, seq: number | undefined): void {
  const appInFront = useSyncExternalStore(watchFocus, () => focusManager.isFocused());
  const watched = useIsFocused() && appInFront;
  const connected = useSocketStatus() === 'ready';
  useEffect(() => {
    if (watched && connected && seq) sendLive('thread.read', { threadId, seq });
  }, [threadId, seq, watched, connected]);
}

export default function ThreadScreen({ threadId }: { threadId: string }): ReactElement {
  const thread = useThread(threadId);
  const messages = useMessages(threadId);
  useReading(threadId, messages.items[0]?.seq);
  const error = thread.error ?? messages.error;

  if (!thread.data || !messages.firstPage || isFinal(error)) {
    const retry = (): Promise<unknown> => Promise.all([thread.refetch(), messages.refetch()]);
    return (
      <Screen>
        {error ? (
          <ErrorCard error={error} onRetry={retry} />
        ) : messages.isPaused ? (
          <OfflineCard />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }
  return (
    <View className="flex-1">
      <ThreadHeader thread={thread.data} />
      <MessageList threadId={threadId} list={messages} box={<MessageBox thread={thread.data} />} />
    </View>
  );
}
