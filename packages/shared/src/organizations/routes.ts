import { pageOf, pageQuery, route } from '../core';
import { organization, organizationChanges, organizationInput, organizationPage } from './organizations';

export const organizationRoutes = {
  create: route({
    method: 'POST',
    path: '/organizations',
    summary: 'Create an organization, with you as its admin',
    access: 'member',
    body: organizationInput,
    response: organization,
    status: 201,
  }),
  mine: route({
    method: 'GET',
    path: '/organizations/mine',
    summary: 'The organizations that you administer',
    access: 'member',
    query: pageQuery,
    response: pageOf(organization),
  }),
  page: route({
    method: 'GET',
    path: '/organizations/:id',
    summary: "An organization's page",
    access: 'member',
    response: organizationPage,
  }),
  update: route({
    method: 'PATCH',
    path: '/organizations/:id',
    summary: 'Edit an organization. A new name clears its Verified mark',
    access: 'admin',
    body: organizationChanges,
    response: organization,
  }),
};
