import { z } from 'zod';
import { APPLICATION_STATUSES } from '../applications';
import { instant, instantInput, pageOf, pageQuery, route } from '../core';
import { interview, interviewInput, proposalInput } from './interviews';
import { heldOffer, offer, offerAnswer, offerInput } from './offers';

/** What has passed between an employer and an applicant since shortlisting. It holds no private record. */
export const shortlistProgress = z.object({
  status: z.enum(APPLICATION_STATUSES),
  steppedBackAt: instant.nullable(),
  interviews: z.array(interview),
  offers: z.array(offer),
});
export type ShortlistProgress = z.output<typeof shortlistProgress>;

export const shortlistRoutes = {
  progress: route({
    method: 'GET',
    path: '/applications/:id/progress',
    summary: 'The interviews and offers that the employer arranged for an application',
    access: 'party',
    response: shortlistProgress,
  }),
  stepBack: route({
    method: 'POST',
    path: '/applications/:id/step-back',
    summary: 'Tell the employer who shortlisted you that you are no longer interested',
    access: 'owner',
    response: shortlistProgress,
  }),
};

const anInterview = { method: 'POST', response: interview } as const;

export const interviewRoutes = {
  add: route({
    ...anInterview,
    path: '/opportunities/:id/interviews',
    summary: 'Write down an interview for yourself. It makes an outside job shortlisted',
    access: 'owner',
    body: interviewInput,
    status: 201,
  }),
  edit: route({
    ...anInterview,
    method: 'PUT',
    path: '/interviews/:id',
    summary: 'Change an interview that you wrote down',
    access: 'owner',
    body: interviewInput,
  }),
  remove: route({
    method: 'DELETE',
    path: '/interviews/:id',
    summary: 'Delete an interview that you wrote down, and the move that it caused',
    access: 'owner',
  }),
  propose: route({
    ...anInterview,
    path: '/applications/:id/interviews',
    summary: 'Propose interview times to a shortlisted applicant',
    access: 'admin',
    body: proposalInput,
    status: 201,
  }),
  reschedule: route({
    ...anInterview,
    path: '/interviews/:id/reschedule',
    summary: 'Move an interview by proposing other times',
    access: 'admin',
    body: proposalInput,
  }),
  cancel: route({
    ...anInterview,
    path: '/interviews/:id/cancel',
    summary: 'Cancel an interview',
    access: 'admin',
  }),
  pick: route({
    ...anInterview,
    path: '/interviews/:id/pick',
    summary: 'Pick one of the proposed times',
    access: 'owner',
    body: z.object({ startsAt: instantInput }),
  }),
  decline: route({
    ...anInterview,
    path: '/interviews/:id/decline',
    summary: 'Say that the proposed or agreed time does not suit you',
    access: 'owner',
  }),
  calendar: route({
    method: 'GET',
    path: '/interviews/:id/event.ics',
    summary: 'An interview as a calendar file',
    access: 'party',
    response: 'file',
  }),
};

const anOffer = { method: 'POST', response: offer } as const;

export const offerRoutes = {
  held: route({
    method: 'GET',
    path: '/opportunities/offers',
    summary: 'Your open and accepted offers, newest first',
    access: 'member',
    query: pageQuery,
    response: pageOf(heldOffer),
  }),
  add: route({
    ...anOffer,
    path: '/opportunities/:id/offers',
    summary: 'Write down an offer for yourself. It makes an outside job shortlisted',
    access: 'owner',
    body: offerInput,
    status: 201,
  }),
  edit: route({
    ...anOffer,
    method: 'PUT',
    path: '/offers/:id',
    summary: 'Change an offer that you wrote down',
    access: 'owner',
    body: offerInput,
  }),
  remove: route({
    method: 'DELETE',
    path: '/offers/:id',
    summary: 'Delete an offer that you wrote down, and the moves that it caused',
    access: 'owner',
  }),
  make: route({
    ...anOffer,
    path: '/applications/:id/offers',
    summary: 'Make a shortlisted applicant an offer',
    access: 'admin',
    body: offerInput,
    status: 201,
  }),
  revise: route({
    ...anOffer,
    path: '/offers/:id/revise',
    summary: 'Change the terms of an open offer',
    access: 'admin',
    body: offerInput,
  }),
  retract: route({
    ...anOffer,
    path: '/offers/:id/retract',
    summary: 'Take back an open offer',
    access: 'admin',
  }),
  answer: route({
    ...anOffer,
    path: '/offers/:id/answer',
    summary: 'Accept or decline an offer',
    access: 'owner',
    body: offerAnswer,
  }),
};
