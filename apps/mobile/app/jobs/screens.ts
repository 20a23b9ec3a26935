import { screen } from '@/lib/navigation';

export const jobScreens = {
  Jobs: screen({
    path: '/jobs',
    title: 'Jobs',
    menu: { section: 'Find work', icon: 'briefcase' },
    load: () => import('./jobs-screen'),
  }),
  JobDetail: screen({ path: '/jobs/:vacancyId', title: 'Job', load: () => import('./job-detail-screen') }),
  Apply: screen({ path: '/jobs/:vacancyId/apply', title: 'Apply', load: () => import('./apply-screen') }),
  SuggestedJobs: screen({
    path: '/suggested-jobs',
    title: 'Suggested jobs',
    load: () => import('./suggested-jobs-screen'),
  }),
  SavedSearches: screen({
    path: '/saved-searches',
    title: 'Saved searches',
    menu: { section: 'Find work', icon: 'alarm' },
    load: () => import('./saved-searches-screen'),
  }),
  SavedSearch: screen({
    path: '/saved-searches/:searchId',
    title: 'Saved search',
    load: () => import('./saved-search-screen'),
  }),
};
