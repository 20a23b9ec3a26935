import { screen } from '@/lib/navigation';

export const hiringScreens = {
  Applicants: screen({
    path: '/vacancies/:vacancyId/applicants',
    title: 'Applicants',
    load: () => import('./applicants-screen'),
  }),
  Review: screen({
    path: '/vacancies/:vacancyId/applicants/:applicationId',
    title: 'Review',
    load: () => import('./review-screen'),
  }),
};
