import { route } from '../core';

export const saveRoutes = {
  save: route({
    method: 'PUT',
    path: '/vacancies/:id/save',
    summary: 'Save a vacancy, which puts it among your opportunities',
    access: 'member',
  }),
  unsave: route({
    method: 'DELETE',
    path: '/vacancies/:id/save',
    summary: 'Unsave a vacancy. An application stays, and one with notes of yours is archived',
    access: 'member',
  }),
};
