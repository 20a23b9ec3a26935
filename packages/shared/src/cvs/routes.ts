import { pageOf, route } from '../core';
import { cvChanges, cvInput, savedCv } from './cvs';

export const cvRoutes = {
  mine: route({
    method: 'GET',
    path: '/me/cvs',
    summary:
      'All your CVs on one page, the last used first. One that you send with an application joins them',
    access: 'member',
    response: pageOf(savedCv),
  }),
  add: route({
    method: 'POST',
    path: '/me/cvs',
    summary: 'Keep an uploaded PDF or DOCX as a CV',
    access: 'member',
    body: cvInput,
    response: savedCv,
    status: 201,
  }),
  change: route({
    method: 'PATCH',
    path: '/me/cvs/:id',
    summary: 'Rename a CV, or choose the fields that it is the default for',
    access: 'owner',
    body: cvChanges,
    response: savedCv,
  }),
  remove: route({
    method: 'DELETE',
    path: '/me/cvs/:id',
    summary: 'Remove a CV from your list. Employers keep what was sent to them',
    access: 'owner',
  }),
};
