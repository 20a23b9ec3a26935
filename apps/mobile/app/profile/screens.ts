import { screen } from '@/lib/navigation';

export const profileScreens = {
  Profile: screen({
    path: '/profile',
    title: 'Profile',
    menu: { section: 'Account', icon: 'person' },
    load: () => import('./own-profile-screen'),
  }),
  Member: screen({ path: '/members/:userId', title: 'Profile', load: () => import('./member-screen') }),
  ProfileEditor: screen({
    path: '/profile/edit',
    title: 'Edit profile',
    load: () => import('./editor-screen'),
  }),
  ProfileImport: screen({
    path: '/profile/import',
    title: 'Import a CV',
    load: () => import('./import-screen'),
  }),
  Cvs: screen({
    path: '/cvs',
    title: 'My CVs',
    menu: { section: 'Find work', icon: 'documents' },
    load: () => import('./cvs-screen'),
  }),
};
