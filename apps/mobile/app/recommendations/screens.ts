import { screen } from '@/lib/navigation';

export const recommendationScreens = {
  Recommendations: screen({
    path: '/recommendations',
    title: 'Recommendations',
    menu: { section: 'Network', icon: 'ribbon' },
    load: () => import('./recommendations-screen'),
  }),
};
