import { Chat, defaultTheme, type MessageType, type Theme } from '@flyerhq/react-native-chat-ui';
import type { ChatMessage } from '@rung/shared/chat';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PagedRead } from '@/lib/api';
import { useUnsentMessages } from '@/lib/chat';
import { showActions } from '@/lib/feedback';
import { go } from '@/lib/navigation';
import { useMember } from '@/lib/session';
import { usePalette, type Palette } from '@/lib/theme';
import { formatDayAndTime } from '@/lib/time';
import { Icon, Photo, Text } from '../kit';

interface Content {
  text?: string | null;
  imageUrl?: string | null;
}

function themeFrom(palette: Palette): Theme {
  return {
    ...defaultTheme,
    colors: {
      ...defaultTheme.colors,
      background: 'transparent',
      primary: palette.accent,
      secondary: palette.card,
    },
    fonts: {
      ...defaultTheme.fonts,
      dateDividerTextStyle: { color: palette.muted, fontFamily: 'PlusJakartaSans_600SemiBold', fontSize: 12 },
    },
    icons: { sendingIcon: () => <Icon name="time-outline" size={16} /> },
  };
}

/** Drawn here and not by the library, which would fetch a preview of every link that someone sends. */
function Bubble({ content: { text, imageUrl }, own }: { content: Content; own: boolean }): ReactElement {
  return (
    <View>
      {imageUrl ? <Photo source={imageUrl} isPrivate thumbnail label="Photo" className="h-48 w-56" /> : null}
      {text ? (
        <Text selectable tone={own ? 'on-accent' : 'heading'} className="px-3.5 py-2.5">
          {text}
        </Text>
      ) : null}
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
  const unsent = useUnsentMessages();

  const messages = useMemo((): MessageType.Custom[] => {
    const waiting = unsent.filter((message) => message.threadId === threadId).reverse();
    return [
      ...waiting.map((message): MessageType.Custom => ({
        type: 'custom',
        id: message.clientId,
        author: { id: ownId },
        createdAt: message.writtenAt,
        status: 'sending',
        metadata: message,
      })),
      ...list.items.map((message): MessageType.Custom => ({
        type: 'custom',
        id: message.id,
        author: { id: message.senderId },
        createdAt: Date.parse(message.createdAt),
        metadata: message,
      })),
    ];
  }, [unsent, list.items, threadId, ownId]);

  function offerActions({ id, author, metadata }: MessageType.Any): void {
    const { imageUrl } = metadata as Content;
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
      renderCustomMessage={({ metadata, author }) => (
        <Bubble content={metadata as Content} own={author.id === ownId} />
      )}
      emptyState={() => <Text tone="muted">No messages yet. Say hello.</Text>}
      customBottomComponent={() => box}
    />
  );
}
