import type { ApplicationStatus } from '@rung/shared/applications';
import type { VacancyStatus } from '@rung/shared/vacancies';

export type Tone = 'accent' | 'muted' | 'warning' | 'info' | 'success' | 'danger';

export const STATUS_TONES: Record<ApplicationStatus | VacancyStatus | 'saved', Tone> = {
  saved: 'accent',
  submitted: 'warning',
  viewed: 'info',
  shortlisted: 'success',
  hired: 'success',
  rejected: 'danger',
  withdrawn: 'muted',
  draft: 'warning',
  open: 'success',
  closed: 'muted',
};

// Tailwind only keeps class names that it finds written out whole.
export const TONE_FILLS: Record<Tone, string> = {
  accent: 'bg-accent',
  muted: 'bg-muted',
  warning: 'bg-warning',
  info: 'bg-info',
  success: 'bg-success',
  danger: 'bg-danger',
};

export const TONE_TINTS: Record<Tone, string> = {
  accent: 'bg-accent/10',
  muted: 'bg-muted/10',
  warning: 'bg-warning/10',
  info: 'bg-info/10',
  success: 'bg-success/10',
  danger: 'bg-danger/10',
};
