import { REMINDER_LEAD_MINUTES, type NextUpItem } from '@rung/shared/opportunities';
import { subMinutes } from 'date-fns';
import { useEffect } from 'react';
import { openPath } from '../navigation';
import { formatClock } from '../time';
import { CAN_SCHEDULE, onReminderOpened, scheduleOnly } from './device-reminders';
import { useNextUp } from './reads';
import type { Reminder } from './reminder';

export function remindersFor(steps: NextUpItem[], now = new Date()): Reminder[] {
  return steps.flatMap(({ kind, id, at, detail, title, party, targetPath }) => {
    if (!at || (kind !== 'interview' && kind !== 'task')) return [];
    const time = subMinutes(at, REMINDER_LEAD_MINUTES[kind]);
    const heading = kind === 'task' ? (detail ?? '') : `Interview at ${formatClock(at)}`;
    return time > now ? [{ id, time, title: heading, body: `${title} · ${party}`, targetPath }] : [];
  });
}

/** Keeps the phone's own alarms in step with Next up, so that they ring with the app closed or offline. */
export function useDeviceReminders(): void {
  const own = useNextUp('applicant', CAN_SCHEDULE);
  const { items: hiring } = useNextUp('admin', CAN_SCHEDULE);
  const loaded = own.firstPage !== undefined;
  useEffect(() => {
    if (loaded) void scheduleOnly(remindersFor([...own.items, ...hiring]));
  }, [loaded, own.items, hiring]);

  useEffect(() => {
    const stopListening = onReminderOpened(openPath);
    return () => {
      stopListening();
      // Signing out must not leave one member's reminders on the phone.
      void scheduleOnly([]);
    };
  }, []);
}
