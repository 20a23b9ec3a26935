import { z } from 'zod';
import { instant, line, pageOf, pageQuery, prose, route } from '../core';
import { memberSummary } from '../profiles';

export const GROUP_ROLES = ['owner', 'member'] as const;
export type GroupRole = (typeof GROUP_ROLES)[number];

export const groupInput = z.object({ name: line(2, 100), description: prose(0, 2000).default('') });
export type GroupInput = z.output<typeof groupInput>;

export const group = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  ownerId: z.string().nullable(),
  memberCount: z.int(),
  createdAt: instant,
  /** The viewer's; null when they have not joined. */
  role: z.enum(GROUP_ROLES).nullable(),
});
export type Group = z.output<typeof group>;

export const groupMember = memberSummary.extend({ role: z.enum(GROUP_ROLES), joinedAt: instant });
export type GroupMember = z.output<typeof groupMember>;

const groupList = { method: 'GET', access: 'member', query: pageQuery, response: pageOf(group) } as const;
const membership = { method: 'POST', access: 'member', response: group } as const;

export const groupRoutes = {
  create: route({
    ...membership,
    path: '/groups',
    summary: 'Create a group, as its owner',
    body: groupInput,
    status: 201,
  }),
  mine: route({ ...groupList, path: '/groups/mine', summary: 'The groups you have joined' }),
  suggested: route({
    ...groupList,
    path: '/groups/suggested',
    summary: 'Other groups, those in your fields first',
  }),
  detail: route({
    method: 'GET',
    path: '/groups/:id',
    summary: 'A group',
    access: 'member',
    response: group,
  }),
  join: route({ ...membership, path: '/groups/:id/join', summary: 'Join a group' }),
  leave: route({
    ...membership,
    path: '/groups/:id/leave',
    summary: 'Leave a group. If you own it, it passes to its longest-standing member',
  }),
  members: route({
    method: 'GET',
    path: '/groups/:id/members',
    summary: "A group's members, the longest-standing first",
    access: 'member',
    query: pageQuery,
    response: pageOf(groupMember),
  }),
  removeMember: route({
    method: 'DELETE',
    path: '/groups/:id/members/:userId',
    summary: 'Remove a member, who then cannot rejoin',
    access: 'owner',
  }),
};
