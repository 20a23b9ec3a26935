import { screen } from '@/lib/navigation';

export const groupScreens = {
  Groups: screen({
    path: '/groups',
    title: 'Groups',
    menu: { section: 'Network', icon: 'people' },
    load: () => import('./groups-screen'),
  }),
  Group: screen({ path: '/groups/:groupId', title: 'Group', load: () => import('./group-screen') }),
};
