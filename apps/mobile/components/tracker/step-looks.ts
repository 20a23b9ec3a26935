import type { NextStep, StepKind } from '@rung/shared/opportunities';
import type { IconName, Tone } from '@/components/kit';
import { isOverdue } from '@/lib/tracker';

interface Look {
  icon: IconName;
  tone: Tone;
}

const LOOKS: Record<StepKind, Look> = {
  interview: { icon: 'calendar', tone: 'accent' },
  pick_time: { icon: 'calendar-outline', tone: 'warning' },
  offer: { icon: 'gift', tone: 'success' },
  task: { icon: 'checkbox-outline', tone: 'info' },
  closing: { icon: 'hourglass-outline', tone: 'warning' },
  invitation: { icon: 'mail-open-outline', tone: 'accent' },
  follow_up: { icon: 'arrow-redo-outline', tone: 'warning' },
  reply_due: { icon: 'time-outline', tone: 'muted' },
  times_declined: { icon: 'calendar-outline', tone: 'warning' },
  offer_accepted: { icon: 'checkmark-circle', tone: 'success' },
  offer_declined: { icon: 'close-circle-outline', tone: 'warning' },
  stepped_back: { icon: 'exit-outline', tone: 'muted' },
};

export function lookOf(step: NextStep): Look {
  return { ...LOOKS[step.kind], ...(isOverdue(step) && { tone: 'danger' }) };
}
