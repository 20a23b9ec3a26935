/** A closed tab cannot ring, so in a browser reminders come from the server alone. */
export const CAN_SCHEDULE = false;

export function scheduleOnly(): Promise<void> {
  return Promise.resolve();
}
