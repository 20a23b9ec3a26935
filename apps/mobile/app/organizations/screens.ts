import { appLinks } from '@rung/shared/links';
import { screen } from '@/lib/navigation';

export const organizationScreens = {
  NewOrganization: screen({
    path: appLinks.newOrganization,
    title: 'New organization',
    load: () => import('./new-organization-screen'),
  }),
  Organization: screen({
    path: '/organizations/:orgId',
    title: 'Organization',
    load: () => import('./organization-screen'),
  }),
  EditOrganization: screen({
    path: '/organizations/:orgId/edit',
    title: 'Edit organization',
    load: () => import('./edit-organization-screen'),
  }),
  Team: screen({ path: '/organizations/:orgId/team', title: 'Team', load: () => import('./team-screen') }),
};
