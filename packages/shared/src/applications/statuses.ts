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

export const DECISIONS = ['shortlisted', 'rejected', 'hired'] as const;
export type Decision = (typeof DECISIONS)[number];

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

export function canWithdraw(status: ApplicationStatus): boolean {
  return canMove('applicant', status, 'withdrawn');
}
