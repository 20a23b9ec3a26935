import { useUnreadMessages } from '@/lib/chat';
import { screen } from '@/lib/navigation';

export const chatScreens = {
  Messages: screen({
    path: '/messages',
    title: 'Messages',
    menu: { section: 'Network', icon: 'chatbubbles' },
    useBadge: useUnreadMessages,
    load: () => import('./messages-screen'),
  }),
  Thread: screen({
    path: '/messages/:threadId',
    title: 'Conversation',
    load: () => import('./thread-screen'),
  }),
};
