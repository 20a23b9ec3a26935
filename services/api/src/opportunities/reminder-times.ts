import { REMINDER_LEAD_MINUTES, type RemindedKind } from '@rung/shared/opportunities';
import { subMinutes } from 'date-fns';
import { now } from '../platform/clock';

/** When to remind of something. A moment that has passed gives null, so saving again never reminds twice. */
export function reminderFor(kind: RemindedKind, time: Date | null | undefined): Date | null {
  const remindAt = time && subMinutes(time, REMINDER_LEAD_MINUTES[kind]);
  return remindAt && remindAt > now() ? remindAt : null;
}
