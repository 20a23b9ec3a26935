import { z } from 'zod';
import { clearable, instant, instantInput, prose } from '../core';
import { currencyCode, PAY_PERIODS, payAmount, yearlyAmount } from '../vacancies';
import { OFFER_STATUSES } from './statuses';

export const offerInput = z.object({
  amount: payAmount.positive('Enter the pay that is offered.'),
  currency: currencyCode,
  period: z.enum(PAY_PERIODS).default('year'),
  startDate: clearable(z.iso.date('Enter a date.')),
  deadline: clearable(instantInput),
  note: clearable(prose(1, 2000)),
});
export type OfferInput = z.output<typeof offerInput>;

export const offerAnswer = z.object({
  answer: z.enum(['accepted', 'declined']),
  /** The revision that was read. The answer is refused if the terms have changed since. */
  revision: z.int().optional(),
});
export type OfferAnswer = z.output<typeof offerAnswer>;

export const offer = z.object({
  id: z.string(),
  /** Null on a member's private record; set when the employer made it here. */
  applicationId: z.string().nullable(),
  status: z.enum(OFFER_STATUSES),
  amount: z.number(),
  currency: z.string(),
  period: z.enum(PAY_PERIODS),
  startDate: z.string().nullable(),
  deadline: instant.nullable(),
  note: z.string().nullable(),
  revision: z.int(),
  closedAt: instant.nullable(),
  createdAt: instant,
});
export type Offer = z.output<typeof offer>;

export const heldOffer = offer.extend({
  opportunityId: z.string(),
  title: z.string(),
  organization: z.string(),
  location: z.string().nullable(),
});
export type HeldOffer = z.output<typeof heldOffer>;

export type ComparedOffer = HeldOffer & { yearly: number; belowBest: number };

/** Offers as yearly figures, the best first, in one group per currency: two currencies are never compared. */
export function compareOffers(held: HeldOffer[]): { currency: string; offers: ComparedOffer[] }[] {
  const bestFirst = held
    .map((one) => ({ ...one, yearly: yearlyAmount(one.amount, one.period) }))
    .sort((a, b) => b.yearly - a.yearly);
  return [...new Set(held.map(({ currency }) => currency))].map((currency) => {
    const group = bestFirst.filter((one) => one.currency === currency);
    const best = Math.max(...group.map(({ yearly }) => yearly));
    return { currency, offers: group.map((one) => ({ ...one, belowBest: best - one.yearly })) };
  });
}
