import { REMINDER_LEAD_MINUTES, type NextUpItem } from '@rung/shared/opportunities';
import { subMinutes } from 'date-fns/subMinutes';
import { formatClock } from '../time';

export interface Reminder {
  id: string;
  time: Date;
  title: string;
  body: string;
  targetPath: string;
}

export function remindersFor(steps: NextUpItem[], now = new Date()): Reminder[] {
  return steps.flatMap(({ kind, id, at, detail, title, party, targetPath }) => {
    if (!at || (kind !== 'interview' && kind !== 'task')) return [];
    const time = subMinutes(at, REMINDER_LEAD_MINUTES[kind]);
    const heading = kind === 'task' ? (detail ?? '') : `Interview at ${formatClock(at)}`;
    return time > now ? [{ id, time, title: heading, body: `${title} · ${party}`, targetPath }] : [];
  });
}
