import type { Decision } from '@rung/shared/applications';
import type { ButtonProps } from '@/components/kit';

export const DECISION_BUTTONS: Record<Decision, Required<Pick<ButtonProps, 'label' | 'icon' | 'variant'>>> = {
  shortlisted: { label: 'Shortlist', icon: 'checkmark', variant: 'tinted' },
  rejected: { label: 'Reject', icon: 'close', variant: 'danger' },
  hired: { label: 'Hire', icon: 'ribbon-outline', variant: 'tinted' },
};
