import { z } from 'zod';
import { line, pageOf, pageQuery, recordId, route } from '../core';
import { vacancy, VACANCY_STATUSES, vacancyChanges, vacancyInput, vacancySummary } from './vacancies';

const move = { method: 'POST', access: 'admin', response: vacancy } as const;

export const vacancyRoutes = {
  create: route({
    method: 'POST',
    path: '/vacancies',
    summary: 'Create a draft vacancy',
    access: 'admin',
    body: vacancyInput,
    response: vacancy,
    status: 201,
  }),
  mine: route({
    method: 'GET',
    path: '/vacancies/mine',
    summary: 'The vacancies of the organizations that you administer, newest first',
    access: 'member',
    query: pageQuery.extend({
      orgId: recordId.optional(),
      status: z.enum(VACANCY_STATUSES).optional(),
      q: line(0, 200).optional(),
    }),
    /** `counts` follow every filter but `status`. */
    response: pageOf(vacancySummary).extend({ counts: z.record(z.enum(VACANCY_STATUSES), z.int()) }),
  }),
  update: route({
    method: 'PATCH',
    path: '/vacancies/:id',
    summary: 'Edit a vacancy',
    access: 'admin',
    body: vacancyChanges,
    response: vacancy,
  }),
  remove: route({ method: 'DELETE', path: '/vacancies/:id', summary: 'Delete a draft', access: 'admin' }),
  publish: route({ ...move, path: '/vacancies/:id/publish', summary: 'Publish a draft' }),
  close: route({ ...move, path: '/vacancies/:id/close', summary: 'Close an open vacancy' }),
  reopen: route({
    ...move,
    path: '/vacancies/:id/reopen',
    summary: 'Reopen a closed vacancy, which clears its closing time',
  }),
};
