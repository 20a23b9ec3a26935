import { APPLICATION_STATUS_LABELS, APPLICATION_STATUSES } from '../applications';

export const OPPORTUNITY_STATUSES = ['saved', ...APPLICATION_STATUSES] as const;
export type OpportunityStatus = (typeof OPPORTUNITY_STATUSES)[number];

export const OPPORTUNITY_STATUS_LABELS: Record<OpportunityStatus, string> = {
  saved: 'Saved',
  ...APPLICATION_STATUS_LABELS,
};

/** `proposed` waits for the applicant to pick a time; `declined` means that none of the times suited. */
export const INTERVIEW_STATUSES = ['proposed', 'scheduled', 'declined', 'cancelled'] as const;
export type InterviewStatus = (typeof INTERVIEW_STATUSES)[number];

export const OFFER_STATUSES = ['open', 'accepted', 'declined', 'retracted'] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

/** The groups of My Applications, the liveliest first. */
export const APPLIED_GROUPS = [
  'shortlisted',
  'viewed',
  'submitted',
  'hired',
  'rejected',
  'withdrawn',
] as const;

/** Applied for, with no outcome yet. */
export const LIVE_STATUSES = ['submitted', 'viewed', 'shortlisted'] as const;

export function isLive(status: OpportunityStatus): boolean {
  return LIVE_STATUSES.some((live) => live === status);
}
