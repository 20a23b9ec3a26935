import type { ShortlistStep } from '@rung/shared/hiring';
import { isPast } from 'date-fns/isPast';
import type { ReactElement } from 'react';
import { Chip } from '@/components/kit';
import { formatDayAndTime } from '@/lib/time';

const OFFERS = {
  open: { label: 'Offer sent', tone: 'info' },
  accepted: { label: 'Offer accepted', tone: 'success' },
  declined: { label: 'Offer declined', tone: 'warning' },
} as const;

export function StepChip({ step }: { step: ShortlistStep }): ReactElement {
  if (step.kind === 'offer') return <Chip icon="gift-outline" {...OFFERS[step.status]} />;
  const { status, startsAt } = step;
  if (status === 'declined') return <Chip icon="calendar-outline" tone="warning" label="Needs other times" />;
  if (!startsAt) return <Chip icon="calendar-outline" tone="muted" label="Times proposed" />;
  return (
    <Chip
      icon="calendar-outline"
      tone="info"
      label={isPast(startsAt) ? 'Interviewed' : `Interview ${formatDayAndTime(startsAt)}`}
    />
  );
}
