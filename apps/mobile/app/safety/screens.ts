import { screen } from '@/lib/navigation';
import { useIsModerator } from '@/lib/safety';

export const safetyScreens = {
  Report: screen({ path: '/report', title: 'Report', load: () => import('./report-screen') }),
  Blocked: screen({
    path: '/settings/blocked',
    title: 'Blocked members',
    load: () => import('./blocked-screen'),
  }),
  Moderation: screen({
    path: '/moderation',
    title: 'Moderation',
    menu: { section: 'Account', icon: 'shield', useVisible: useIsModerator },
    load: () => import('./moderation-screen'),
  }),
};
