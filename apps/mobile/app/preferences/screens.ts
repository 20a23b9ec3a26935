import { screen } from '@/lib/navigation';

export const preferenceScreens = {
  JobPreferences: screen({
    path: '/settings/job-preferences',
    title: 'Job preferences',
    menu: { section: 'Find work', icon: 'options' },
    load: () => import('./preferences-screen'),
  }),
};
