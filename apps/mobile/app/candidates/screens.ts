import { screen } from '@/lib/navigation';

export const candidateScreens = {
  Candidates: screen({
    path: '/candidates',
    title: 'Candidates',
    menu: { section: 'Hire', icon: 'people' },
    load: () => import('./candidates-screen'),
  }),
  Candidate: screen({
    path: '/candidates/:userId',
    title: 'Candidate',
    load: () => import('./candidate-screen'),
  }),
  CompareCandidates: screen({
    path: '/compare-candidates',
    title: 'Compare',
    load: () => import('./compare-screen'),
  }),
};
