import { invitationRoutes, type ReceivedInvitation } from '@rung/shared/invitations';
import { usePagedRead, useRead, useWrite, type PagedReadOf, type Write } from '../api';
import { toast } from '../feedback';

/** The member's unanswered invitation to a vacancy. All rows of a list share the one request. */
export function useInvitationTo(vacancyId: string): ReceivedInvitation | undefined {
  const waiting = useRead(invitationRoutes.mine, { query: { limit: 100 } });
  return waiting.data?.items.find((invitation) => invitation.vacancyId === vacancyId);
}

export function useDeclineInvitation(): Write<typeof invitationRoutes.decline> {
  return useWrite(invitationRoutes.decline, {
    invalidates: ['/invitations', '/opportunities'],
    onSuccess: () => toast('Invitation declined.'),
  });
}

export function useSentInvitations(vacancyId: string): PagedReadOf<typeof invitationRoutes.sent> {
  return usePagedRead(invitationRoutes.sent, { params: { id: vacancyId } });
}

export function useInvite(): Write<typeof invitationRoutes.sendMany> {
  return useWrite(invitationRoutes.sendMany, {
    invalidates: ['/candidates', '/candidate-lists', '/vacancies'],
  });
}
