import { z } from 'zod';
import { instant, pageOf, pageQuery, recordId, route } from '../core';
import { memberSummary } from '../profiles';
import { organization, organizationSummary } from './organizations';

/** Admins and open invitations together. */
export const MAX_TEAM_SIZE = 50;

const teamMember = memberSummary.extend({ since: instant });
export type TeamMember = z.output<typeof teamMember>;

export const team = z.object({ admins: z.array(teamMember), invited: z.array(teamMember) });
export type Team = z.output<typeof team>;

export const teamInvitation = z.object({
  organization: organizationSummary,
  inviterName: z.string(),
  createdAt: instant,
});
export type TeamInvitation = z.output<typeof teamInvitation>;

export const teamRoutes = {
  team: route({
    method: 'GET',
    path: '/organizations/:id/team',
    summary: "An organization's admins, and who is invited to be one",
    access: 'admin',
    response: team,
  }),
  invite: route({
    method: 'POST',
    path: '/organizations/:id/team',
    summary: 'Invite a member to be an admin. They have no access until they accept',
    access: 'admin',
    body: z.object({ userId: recordId }),
    response: team,
    status: 201,
  }),
  remove: route({
    method: 'DELETE',
    path: '/organizations/:id/team/:userId',
    summary: 'Remove an admin, take back an invitation, or leave. The last admin cannot',
    access: 'admin',
  }),
  invitations: route({
    method: 'GET',
    path: '/team-invitations',
    summary: 'The organizations that have invited you to be an admin',
    access: 'member',
    query: pageQuery,
    response: pageOf(teamInvitation),
  }),
  accept: route({
    method: 'POST',
    path: '/team-invitations/:orgId/accept',
    summary: 'Accept an invitation to be an admin',
    access: 'owner',
    response: organization,
  }),
  decline: route({
    method: 'POST',
    path: '/team-invitations/:orgId/decline',
    summary: 'Decline an invitation to be an admin',
    access: 'owner',
  }),
};
