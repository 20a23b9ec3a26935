import type { OfferInput } from '@rung/shared/opportunities';
import { againstRule } from '../platform/http/refusals';
import type { OfferRow } from './opportunities.tables';
import { reminderFor } from './reminder-times';

type Terms = Pick<OfferRow, keyof OfferInput | 'remindAt'>;

/** Terms are replaced whole, so what the input leaves out is cleared. */
export function termsOf({ startDate = null, deadline = null, note = null, ...pay }: OfferInput): Terms {
  return { ...pay, startDate, deadline, note, remindAt: reminderFor('offer', deadline) };
}

export function refuseUnlessOpen({ status }: OfferRow): void {
  if (status !== 'open')
    throw againstRule(
      'invalid_move',
      `This offer has already been ${status === 'retracted' ? 'taken back' : status}.`,
    );
}
