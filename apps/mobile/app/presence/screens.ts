import { screen } from '@/lib/navigation';

export const presenceScreens = {
  Presence: screen({
    path: '/presence',
    title: 'Presence',
    menu: { section: 'Network', icon: 'stats-chart' },
    load: () => import('./presence-screen'),
  }),
};
