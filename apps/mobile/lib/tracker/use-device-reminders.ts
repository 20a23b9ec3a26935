import { useEffect } from 'react';
import { useAlertPermission } from '../push';
import { currentAccountId } from '../session/store';
import { CAN_SCHEDULE, scheduleOnly } from './device-reminders';
import { useNextUp } from './reads';
import { remindersFor } from './reminder';

/** Keeps the phone's own alarms in step with Next up, so that they ring with the app closed or offline. */
export function useDeviceReminders(): void {
  const own = useNextUp('applicant', CAN_SCHEDULE);
  const hiring = useNextUp('admin', CAN_SCHEDULE);
  const { granted } = useAlertPermission();
  const loaded = own.firstPage !== undefined && hiring.firstPage !== undefined;
  useEffect(() => {
    if (loaded) void scheduleOnly(remindersFor([...own.items, ...hiring.items]));
  }, [loaded, granted, own.items, hiring.items]);

  // Signing out takes a member's reminders off the phone. Android also unmounts an app that is merely closed.
  useEffect(() => () => void (currentAccountId() ?? scheduleOnly([])), []);
}
