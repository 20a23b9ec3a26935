import { STEPPED_BACK_LABEL } from '@rung/shared/applications';
import {
  IMPORT_STAGE_LABELS,
  OPPORTUNITY_STATUS_LABELS,
  type NextStep,
  type Opportunity,
} from '@rung/shared/opportunities';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDaysAway, formatUpcoming } from '../time';

/** A member who said no sees that, and never the rejection that the employer closed it with. */
export function standingOf({ steppedBack, status, invitedAt, saved }: Opportunity): string {
  if (steppedBack) return STEPPED_BACK_LABEL;
  return status === 'saved' && invitedAt && !saved ? 'Invited' : OPPORTUNITY_STATUS_LABELS[status];
}

/** How far an imported job had got, which its status alone does not say. */
export function importedStageOf({
  group,
  importedInterview,
  importedOffer,
}: Opportunity): string | undefined {
  if (group !== 'shortlisted') return undefined;
  if (importedOffer) return IMPORT_STAGE_LABELS.offered;
  return importedInterview ? IMPORT_STAGE_LABELS.interviewed : undefined;
}

export function isOverdue({ kind, at }: NextStep, now = new Date()): boolean {
  return (kind === 'task' || kind === 'reply_due') && at !== null && new Date(at) < now;
}

/** "Interview Tue 14:00" or "Reply due in 3 days". */
export function describeStep(step: NextStep, now = new Date()): string {
  const { kind, at, detail } = step;
  const when = at ? formatUpcoming(at, now) : '';
  const day = at ? formatDaysAway(at, now) : '';
  const due = isOverdue(step, now) ? 'was due' : 'due';
  return {
    interview: `Interview ${when}`,
    pick_time: 'Pick an interview time',
    offer: at ? `Answer the offer by ${when}` : 'Answer the offer',
    task: at ? `${detail}, ${due} ${when}` : (detail ?? ''),
    closing: `Closes ${when}`,
    invitation: 'Invited to apply',
    follow_up: `Follow up after ${differenceInCalendarDays(now, at ?? now)} quiet days`,
    reply_due: `Reply ${due} ${day}`,
    times_declined: 'Propose other interview times',
    offer_accepted: 'Offer accepted: mark as hired',
    offer_declined: 'Offer declined: revise or close',
    stepped_back: 'No longer interested: close it',
  }[kind];
}

export function followUpDraft({ title }: Opportunity): string {
  return `Hello, I am following up on my application for ${title}. I am still very interested, and would be glad to hear where things stand.`;
}
