import { screen } from '@/lib/navigation';
import { useUnreadNoticeCount } from '@/lib/notifications';

export const notificationScreens = {
  Notifications: screen({
    path: '/notifications',
    title: 'Notifications',
    useBadge: useUnreadNoticeCount,
    load: () => import('./notifications-screen'),
  }),
};
