import type { OpportunityDetail } from './opportunities';
import type { OfferStatus, OpportunityStatus } from './statuses';

export interface TimelineEvent {
  at: string;
  text: string;
  /** Colours its dot. */
  status: OpportunityStatus;
}

const MOVE_TEXTS: Record<OpportunityStatus, string> = {
  saved: 'Moved back to Saved',
  submitted: 'You applied',
  viewed: 'The employer viewed your application',
  shortlisted: 'Shortlisted',
  rejected: 'Not taken further',
  hired: 'Hired',
  withdrawn: 'You withdrew',
};

const OFFER_OUTCOMES: Record<Exclude<OfferStatus, 'open'>, Omit<TimelineEvent, 'at'>> = {
  accepted: { text: 'You accepted the offer', status: 'hired' },
  declined: { text: 'You declined the offer', status: 'withdrawn' },
  retracted: { text: 'The offer was taken back', status: 'withdrawn' },
};

function moveEvents({ moves, vacancyId, appliedAt, steppedBack }: OpportunityDetail): TimelineEvent[] {
  const events = moves.map(({ status, createdAt: at }, index): TimelineEvent =>
    steppedBack && status === 'rejected' && index === moves.length - 1
      ? { at, text: 'Closed after you said no', status: 'withdrawn' }
      : { at, text: MOVE_TEXTS[status], status },
  );
  if (vacancyId || !appliedAt) return events;
  // An outside job's date is the member's to edit, so it stands in for the move that first set it.
  const later = events[0]?.status === 'submitted' ? events.slice(1) : events;
  return [{ at: appliedAt, text: MOVE_TEXTS.submitted, status: 'submitted' }, ...later];
}

/** All that has happened to an opportunity by `now`, newest first. */
export function timelineOf(detail: OpportunityDetail, now: Date): TimelineEvent[] {
  const event = (at: string | null, text: string, status: OpportunityStatus): TimelineEvent[] =>
    at ? [{ at, text, status }] : [];
  const { createdAt, invitedAt, appliedAt, interviews, offers } = detail;
  const savedFirst = (!appliedAt || createdAt < appliedAt) && !(invitedAt && !detail.saved);

  const events = [
    ...event(savedFirst ? createdAt : null, 'Saved', 'saved'),
    ...event(invitedAt, 'You were invited to apply', 'saved'),
    ...moveEvents(detail),
    ...interviews.flatMap(({ applicationId, status, startsAt, createdAt: madeAt }) => [
      ...event(applicationId && madeAt, 'Invited to an interview', 'shortlisted'),
      ...event(
        status === 'scheduled' && startsAt && new Date(startsAt) <= now ? startsAt : null,
        'Interview',
        'shortlisted',
      ),
    ]),
    ...offers.flatMap(({ status, closedAt, createdAt: madeAt }) => [
      ...event(madeAt, 'Offer received', 'shortlisted'),
      ...(status !== 'open' && closedAt ? [{ at: closedAt, ...OFFER_OUTCOMES[status] }] : []),
    ]),
    ...event(detail.followedUpAt, 'You followed up', 'saved'),
    ...event(
      offers.at(-1)?.status === 'declined' ? null : detail.steppedBackAt,
      'You said you are no longer interested',
      'withdrawn',
    ),
  ];
  return events.sort((a, b) => a.at.localeCompare(b.at)).reverse();
}
