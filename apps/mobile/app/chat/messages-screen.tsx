import { lazy, Suspense, useState, type ReactElement } from 'react';
import { ReconnectingNote } from '@/components/chat/reconnecting-note';
import { ThreadCard } from '@/components/chat/thread-card';
import { ListDetail, PagedList, Screen, ScreenHeading } from '@/components/kit';
import { useThreads } from '@/lib/chat';
import { go } from '@/lib/navigation';
import { useWide } from '@/lib/theme';

// Imported outright, the chat library would be shared by two screens and so load with the app.
const ThreadScreen = lazy(() => import('./thread-screen'));

export default function MessagesScreen(): ReactElement {
  const threads = useThreads();
  const wide = useWide();
  const [openId, setOpenId] = useState<string>();
  return (
    <Screen scroll={false}>
      <ListDetail
        list={
          <PagedList
            list={threads}
            keyOf={({ id }) => id}
            header={
              <>
                <ScreenHeading eyebrow="Network" title="Messages" />
                <ReconnectingNote />
              </>
            }
            renderItem={(thread) => (
              <ThreadCard
                thread={thread}
                selected={wide && thread.id === openId}
                onPress={() => (wide ? setOpenId(thread.id) : go('Thread', { threadId: thread.id }))}
              />
            )}
            empty={{
              icon: 'chatbubbles-outline',
              title: 'No conversations yet',
              message: "Start one with the Message button on someone's profile.",
              action: { label: 'Find people', onPress: () => go('Search') },
            }}
          />
        }
        detail={
          openId && (
            <Suspense>
              <ThreadScreen key={openId} threadId={openId} />
            </Suspense>
          )
        }
        placeholder={{
          icon: 'chatbubble-outline',
          title: 'Choose a conversation',
          message: 'It will appear here.',
        }}
      />
    </Screen>
  );
}
