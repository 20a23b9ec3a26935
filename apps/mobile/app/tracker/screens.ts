import { screen } from '@/lib/navigation';

export const trackerScreens = {
  Applications: screen({
    path: '/applications',
    title: 'Applications',
    menu: { section: 'Find work', icon: 'documents' },
    load: () => import('./applications-screen'),
  }),
  Insights: screen({
    path: '/applications/insights',
    title: 'Insights',
    menu: { section: 'Find work', icon: 'stats-chart' },
    load: () => import('./insights-screen'),
  }),
  CompareOffers: screen({
    path: '/applications/offers',
    title: 'Compare offers',
    load: () => import('./compare-offers-screen'),
  }),
  ImportApplications: screen({
    path: '/applications/import',
    title: 'Import applications',
    load: () => import('./import-screen'),
  }),
  Application: screen({
    path: '/applications/:applicationId',
    title: 'Application',
    load: () => import('./application-screen'),
  }),
  AddOutsideJob: screen({
    path: '/opportunities/new',
    title: 'Add a job',
    load: () => import('./add-job-screen'),
  }),
  Opportunity: screen({
    path: '/opportunities/:opportunityId',
    title: 'Your job',
    load: () => import('./opportunity-screen'),
  }),
  EditOutsideJob: screen({
    path: '/opportunities/:opportunityId/edit',
    title: 'Edit job',
    load: () => import('./edit-job-screen'),
  }),
};
