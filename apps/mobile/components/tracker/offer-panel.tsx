import { formatCalendarDate } from '@rung/shared/core';
import type { Offer, OfferStatus } from '@rung/shared/opportunities';
import { formatMoney, yearlyAmount } from '@rung/shared/vacancies';
import { isPast } from 'date-fns/isPast';
import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '@/components/kit';
import { formatDayAndTime } from '@/lib/time';
import { ArrangementPanel } from './arrangement-panel';

const STATES: Record<OfferStatus, { label: string; tone: Tone }> = {
  open: { label: 'Awaiting an answer', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'muted' },
  retracted: { label: 'Taken back', tone: 'muted' },
};

export function hasLapsed({ status, deadline }: Offer): boolean {
  return status === 'open' && deadline !== null && isPast(deadline);
}

export function offerState(offer: Offer): { label: string; tone: Tone } {
  return hasLapsed(offer) ? { label: 'Deadline passed', tone: 'danger' } : STATES[offer.status];
}

export function offeredPay({ amount, currency, period }: Offer): string {
  return `${formatMoney(amount, currency)} / ${period}`;
}

export function OfferPanel({ offer, children }: { offer: Offer; children?: ReactNode }): ReactElement {
  const { amount, currency, period, startDate, deadline, status, revision } = offer;
  return (
    <ArrangementPanel
      headline={offeredPay(offer)}
      state={offerState(offer)}
      facts={[
        period !== 'year' && `${formatMoney(yearlyAmount(amount, period), currency)} a year, full time`,
        startDate ? `Starts ${formatCalendarDate(startDate)}` : 'No start date yet',
        status === 'open' && deadline && `Answer by ${formatDayAndTime(deadline)}`,
        revision > 0 && 'These terms were revised',
      ]}
      note={offer.note}
    >
      {children}
    </ArrangementPanel>
  );
}
