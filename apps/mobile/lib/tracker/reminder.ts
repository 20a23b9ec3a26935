import { REMINDER_LEAD_MINUTES, type NextUpItem } from '@rung/shared/opportunities';
import { subMinutes } from 'date-fns/subMinutes';
import type { Alarm } from '../push/system-alerts';
import { formatClock } from '../time';

const hasAlarm = (kind: string): kind is 'interview' | 'task' => kind === 'interview' || kind === 'task';

/** Whether a notification from the server says what one of the phone's own alarms does. */
export function repeatsAlarm(noticeType: string): boolean {
  return hasAlarm(noticeType.replace(/^reminder\./, ''));
}

export function remindersFor(steps: NextUpItem[]): Alarm[] {
  return steps.flatMap(({ kind, id, at, detail, title, party, targetPath }) => {
    if (!at || !hasAlarm(kind)) return [];
    return {
      id: `${id}@${at}`,
      time: subMinutes(at, REMINDER_LEAD_MINUTES[kind]),
      title: kind === 'task' ? (detail ?? '') : `Interview at ${formatClock(at)}`,
      body: `${title} · ${party}`,
      targetPath,
    };
  });
}
