import { screen } from '@/lib/navigation';

export const searchScreens = {
  Search: screen({ path: '/search', title: 'Search', load: () => import('./search-screen') }),
};
