import { pageOf, pageQuery, route } from '../core';
import { memberSummary } from '../profiles';

export const blockRoutes = {
  list: route({
    method: 'GET',
    path: '/blocks',
    summary: 'The members you have blocked',
    access: 'member',
    query: pageQuery,
    response: pageOf(memberSummary),
  }),
  block: route({
    method: 'PUT',
    path: '/blocks/:userId',
    summary: 'Block a member, which ends messages, invitations, follows and suggestions both ways',
    access: 'member',
  }),
  unblock: route({
    method: 'DELETE',
    path: '/blocks/:userId',
    summary: 'Unblock a member',
    access: 'member',
  }),
};
