import type { Audience } from '@rung/shared/profiles';
import type { IconName } from '../kit';

export const AUDIENCE_CHOICES: Record<
  Audience,
  { label: string; role: string; detail: string; icon: IconName }
> = {
  seeker: {
    label: 'Find a job',
    role: 'Job seeker',
    detail: 'Search, apply and track every application.',
    icon: 'briefcase-outline',
  },
  professional: {
    label: 'Grow my presence',
    role: 'Professional',
    detail: 'Share your work and be found for it.',
    icon: 'trending-up-outline',
  },
  employer: {
    label: 'Hire',
    role: 'Employer',
    detail: 'Publish vacancies and meet the right people.',
    icon: 'people-outline',
  },
};
