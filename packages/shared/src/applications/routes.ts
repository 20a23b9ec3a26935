import { z } from 'zod';
import { pageOf, pageQuery, route } from '../core';
import { applicationDetail, applicationInput, ownApplication } from './applications';
import { APPLICATION_STATUSES } from './statuses';

const status = z.enum(APPLICATION_STATUSES);

export const applicationRoutes = {
  submit: route({
    method: 'POST',
    path: '/applications',
    summary: 'Apply for an open vacancy',
    access: 'member',
    body: applicationInput,
    response: applicationDetail,
    status: 201,
  }),
  mine: route({
    method: 'GET',
    path: '/applications/mine',
    summary: 'Your applications, newest first',
    access: 'member',
    query: pageQuery.extend({ status: status.optional() }),
    response: pageOf(ownApplication),
  }),
  detail: route({
    method: 'GET',
    path: '/applications/:id',
    summary: 'An application with what was sent and its history. Reading changes nothing',
    access: 'party',
    response: applicationDetail,
  }),
  view: route({
    method: 'POST',
    path: '/applications/:id/view',
    summary: 'Open an application, which makes a submitted one viewed',
    access: 'admin',
    response: applicationDetail,
  }),
  decide: route({
    method: 'POST',
    path: '/applications/:id/status',
    summary: 'Shortlist, reject or hire an applicant whose application has been opened',
    access: 'admin',
    body: z.object({ status }),
    response: applicationDetail,
  }),
  withdraw: route({
    method: 'POST',
    path: '/applications/:id/withdraw',
    summary: 'Withdraw your application while it is submitted or viewed',
    access: 'owner',
    response: applicationDetail,
  }),
};
