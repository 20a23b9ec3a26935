import { screen } from '@/lib/navigation';

export const feedScreens = {
  Feed: screen({
    path: '/feed',
    title: 'Feed',
    menu: { section: 'Network', icon: 'home' },
    load: () => import('./feed-screen'),
  }),
};
