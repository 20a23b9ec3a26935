import { Chat, defaultTheme, type MessageType, type Theme } from '@flyerhq/react-native-chat-ui';
import type { ChatMessage } from '@rung/shared/chat';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PagedRead } from '@/lib/api';
import { useUnsentMessages, type MessageContent, type UnsentMessage } from '@/lib/chat';
import { showActions } from '@/lib/feedback';
import { useSocketStatus } from '@/lib/live';
import { go } from '@/lib/navigation';
import { useMember } from '@/lib/session';
import { usePalette, type Palette } from '@/lib/theme';
import { formatDayAndTime } from '@/lib/time';
import { Photo, QueuedNote, Text } from '../kit';

interface Content extends MessageContent {
  queued?: UnsentMessage;
}

function themeFrom(palette: Palette): Theme {
  return {
    ...defaultTheme,
    colors: { ...defaultTheme.colors, background: 'transparent' },
    fonts: {
      ...defaultTheme.fonts,
      dateDividerTextStyle: { color: palette.muted, fontFamily: 'PlusJakartaSans_600SemiBold', fontSize: 12 },
    },
  };
}

/** Drawn here and not by the library, which would fetch a preview of every link that someone sends. */
function Bubble({
  content: { text, imageUrl, queued },
  own,
}: {
  content: Content;
  own: boolean;
}): ReactElement {
  const connected = useSocketStatus() === 'ready';
  // Text that is on its way is there in a moment, and is only dimmed.
  const held = queued && (!connected || queued.parked || queued.serverErrors > 0 || imageUrl);
  return (
    <View className={`gap-1 ${own ? 'items-end' : 'items-start'}`}>
      <View
        className={`max-w-full overflow-hidden rounded-lg ${own ? 'bg-accent' : 'border border-line bg-card'} ${queued && !held ? 'opacity-70' : ''}`}
      >
        {imageUrl ? (
          <Photo source={imageUrl} isPrivate thumbnail label="Photo" className="h-48 w-56" />
        ) : null}
        {text ? (
          <Text selectable tone={own ? 'on-accent' : 'heading'} className="px-3.5 py-2.5">
            {text}
          </Text>
        ) : null}
      </View>
      {held ? <QueuedNote item={queued} /> : null}
    </View>
  );
}

interface MessageListProps {
  threadId: string;
  list: PagedRead<ChatMessage, unknown>;
  /** Pinned under the messages. */
  box: ReactElement;
}

export function MessageList({ threadId, list, box }: MessageListProps): ReactElement {
  const { id: ownId } = useMember();
  const palette = usePalette();
  const unsent = useUnsentMessages(threadId);

  const messages = useMemo((): MessageType.Custom[] => {
    const waiting = unsent.filter(({ id }) => !list.items.some(({ clientId }) => clientId === id)).reverse();
    return [
      ...waiting.map((queued): MessageType.Custom => ({
        type: 'custom',
        id: queued.id,
        author: { id: ownId },
        createdAt: Date.parse(queued.queuedAt),
        metadata: { ...queued.input.body, queued },
      })),
      ...list.items.map((message): MessageType.Custom => ({
        type: 'custom',
        id: message.id,
        author: { id: message.senderId },
        createdAt: Date.parse(message.createdAt),
        metadata: message,
      })),
    ];
  }, [unsent, list.items, ownId]);

  function offerActions({ id, author, metadata }: MessageType.Any): void {
    const { imageUrl, queued } = metadata as Content & Pick<ChatMessage, 'imageUrl'>;
    if (queued) return;
    const viewPhoto = (): void => go('Photos', { urls: imageUrl ?? '', signed: 'yes' });
    if (author.id === ownId) return imageUrl ? viewPhoto() : undefined;
    showActions('Message', [
      !!imageUrl && { label: 'View photo', icon: 'expand-outline', onPress: viewPhoto },
      {
        label: 'Report',
        icon: 'flag-outline',
        onPress: () => go('Report', { targetType: 'message', targetId: id }),
      },
    ]);
  }

  return (
    <Chat
      user={{ id: ownId }}
      messages={messages}
      theme={useMemo(() => themeFrom(palette), [palette])}
      disableImageGallery
      isLastPage={!list.hasMore}
      onEndReached={() => Promise.resolve(list.loadMore())}
      onMessagePress={offerActions}
      onSendPress={() => undefined}
      customDateHeaderText={(time) => formatDayAndTime(time)}
      renderBubble={({ message: { metadata, author } }) => (
        <Bubble content={metadata as Content} own={author.id === ownId} />
      )}
      emptyState={() => <Text tone="muted">No messages yet. Say hello.</Text>}
      customBottomComponent={() => box}
    />
  );
}
