export const APPLICATION_STATUSES = [
  'submitted',
  'viewed',
  'shortlisted',
  'rejected',
  'hired',
  'withdrawn',
] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export const APPLICATION_STATUS_LABELS: Record<ApplicationStatus, string> = {
  submitted: 'Submitted',
  viewed: 'Viewed',
  shortlisted: 'Shortlisted',
  rejected: 'Rejected',
  hired: 'Hired',
  withdrawn: 'Withdrawn',
};

export const STEPPED_BACK_LABEL = 'You said no';

/** How an application reads to its applicant. One who said no sees that, not the rejection that closed it. */
export function statusForApplicant({
  status,
  steppedBackAt,
}: {
  status: ApplicationStatus;
  steppedBackAt: string | null;
}): { label: string; shownAs: ApplicationStatus } {
  return steppedBackAt && status !== 'hired'
    ? { label: STEPPED_BACK_LABEL, shownAs: 'withdrawn' }
    : { label: APPLICATION_STATUS_LABELS[status], shownAs: status };
}

export const DECISIONS = ['shortlisted', 'rejected', 'hired'] as const;
export type Decision = (typeof DECISIONS)[number];

export function isDecision(status: ApplicationStatus): status is Decision {
  return DECISIONS.some((decision) => decision === status);
}

export type Side = 'applicant' | 'admin';

const MOVES: Record<Side, Partial<Record<ApplicationStatus, readonly ApplicationStatus[]>>> = {
  admin: {
    submitted: ['viewed'],
    viewed: ['shortlisted', 'rejected', 'hired'],
    shortlisted: ['rejected', 'hired'],
  },
  applicant: { submitted: ['withdrawn'], viewed: ['withdrawn'] },
};

export function canMove(side: Side, from: ApplicationStatus, to: ApplicationStatus): boolean {
  return MOVES[side][from]?.includes(to) ?? false;
}

/** The steps to a decision. Confirming one on an unopened application counts as opening it. */
export function stepsToDecide(from: ApplicationStatus, decision: Decision): ApplicationStatus[] {
  return from === 'submitted' ? ['viewed', decision] : [decision];
}

export function canDecide(from: ApplicationStatus, decision: Decision): boolean {
  return canMove('admin', from === 'submitted' ? 'viewed' : from, decision);
}

export function canWithdraw(status: ApplicationStatus): boolean {
  return canMove('applicant', status, 'withdrawn');
}
