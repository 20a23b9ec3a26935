import { z } from 'zod';
import { clearable, instant, pageOf, pageQuery, prose, recordId, route } from '../core';
import { memberSummary } from '../profiles';
import { vacancySummary } from '../vacancies';

export const INVITATIONS_PER_DAY = 50;
export const MAX_INVITATION_LENGTH = 1000;

/** `accepted` means that the member applied. */
export const INVITATION_STATUSES = ['pending', 'accepted', 'declined'] as const;
export type InvitationStatus = (typeof INVITATION_STATUSES)[number];

export const INVITATION_STATUS_LABELS: Record<InvitationStatus, string> = {
  pending: 'Invited',
  accepted: 'Applied',
  declined: 'Declined',
};

export const invitationInput = z.object({
  userId: recordId,
  message: clearable(prose(1, MAX_INVITATION_LENGTH)),
});
export type InvitationInput = z.output<typeof invitationInput>;

export const invitationsInput = z.object({
  userIds: z.array(recordId).min(1).max(INVITATIONS_PER_DAY),
  message: invitationInput.shape.message,
});
export type InvitationsInput = z.output<typeof invitationsInput>;

export const invitationsReport = z.object({
  invited: z.array(z.string()),
  skipped: z.array(z.object({ userId: z.string(), reason: z.string() })),
});
export type InvitationsReport = z.output<typeof invitationsReport>;

const invitation = z.object({
  id: z.string(),
  vacancyId: z.string(),
  userId: z.string(),
  message: z.string().nullable(),
  status: z.enum(INVITATION_STATUSES),
  createdAt: instant,
  answeredAt: instant.nullable(),
});

export const sentInvitation = invitation.extend({ member: memberSummary });
export type SentInvitation = z.output<typeof sentInvitation>;

export const receivedInvitation = invitation.extend({
  vacancy: vacancySummary,
  /** Null once the admin who sent it has deleted their account. */
  sender: memberSummary.nullable(),
});
export type ReceivedInvitation = z.output<typeof receivedInvitation>;

const ofVacancy = { path: '/vacancies/:id/invitations', access: 'admin' } as const;

export const invitationRoutes = {
  send: route({
    ...ofVacancy,
    method: 'POST',
    summary: 'Invite a member to apply for an open vacancy, once',
    body: invitationInput,
    response: invitation,
    status: 201,
  }),
  sendMany: route({
    method: 'POST',
    path: '/vacancies/:id/invitations/batch',
    summary: 'Invite several members with one message, and report on those who cannot be invited',
    access: 'admin',
    body: invitationsInput,
    response: invitationsReport,
  }),
  sent: route({
    ...ofVacancy,
    method: 'GET',
    summary: "A vacancy's invitations and their answers, newest first",
    query: pageQuery,
    response: pageOf(sentInvitation),
  }),
  mine: route({
    method: 'GET',
    path: '/invitations/mine',
    summary: 'Your unanswered invitations to open vacancies, newest first',
    access: 'member',
    query: pageQuery.extend({ vacancyId: recordId.optional() }),
    response: pageOf(receivedInvitation),
  }),
  decline: route({
    method: 'POST',
    path: '/invitations/:id/decline',
    summary: 'Decline an invitation. Applying is what accepts one',
    access: 'owner',
    response: invitation,
  }),
};
