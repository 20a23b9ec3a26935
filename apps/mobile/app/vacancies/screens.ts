import { screen } from '@/lib/navigation';

export const vacancyScreens = {
  Vacancies: screen({
    path: '/vacancies',
    title: 'Vacancies',
    menu: { section: 'Hire', icon: 'megaphone' },
    load: () => import('./vacancies-screen'),
  }),
  NewVacancy: screen({
    path: '/vacancies/new',
    title: 'New vacancy',
    load: () => import('./new-vacancy-screen'),
  }),
  EditVacancy: screen({
    path: '/vacancies/:vacancyId/edit',
    title: 'Edit vacancy',
    load: () => import('./edit-vacancy-screen'),
  }),
  ImportVacancies: screen({
    path: '/vacancies/import',
    title: 'Import vacancies',
    load: () => import('./import-vacancies-screen'),
  }),
};
