import { useEffect } from 'react';
import { CAN_SCHEDULE, scheduleOnly } from './device-reminders';
import { useNextUp } from './reads';
import { remindersFor } from './reminder';

/** Keeps the phone's own alarms in step with Next up, so that they ring with the app closed or offline. */
export function useDeviceReminders(): void {
  const own = useNextUp('applicant', CAN_SCHEDULE);
  const { items: hiring } = useNextUp('admin', CAN_SCHEDULE);
  const loaded = own.firstPage !== undefined;
  useEffect(() => {
    if (loaded) void scheduleOnly(remindersFor([...own.items, ...hiring]));
  }, [loaded, own.items, hiring]);

  // Signing out must not leave one member's reminders on the phone.
  useEffect(() => () => void scheduleOnly([]), []);
}
