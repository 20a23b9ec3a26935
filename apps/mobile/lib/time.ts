import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

type Instant = string | number | Date;

/** "9 Mar", with the year when it is not this one. Like the rest, in the reader's own time zone. */
export function formatDay(instant: Instant, now = new Date()): string {
  return format(instant, new Date(instant).getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy');
}

/** "14:00". */
export function formatClock(instant: Instant): string {
  return format(instant, 'HH:mm');
}

/** "Tue 9 Mar, 14:00". */
export function formatDayAndTime(instant: Instant, now = new Date()): string {
  return `${format(instant, 'EEE')} ${formatDay(instant, now)}, ${formatClock(instant)}`;
}

/** "today", "tomorrow", "in 3 days", "yesterday" or "3 days ago". */
export function formatDaysAway(instant: Instant, now = new Date()): string {
  const days = differenceInCalendarDays(instant, now);
  return ['yesterday', 'today', 'tomorrow'][days + 1] ?? (days > 0 ? `in ${days} days` : `${-days} days ago`);
}

/** "today 14:00", "tomorrow 14:00", "Tue 14:00" within the week, and the whole date beyond it. */
export function formatUpcoming(instant: Instant, now = new Date()): string {
  const days = differenceInCalendarDays(instant, now);
  if (Math.abs(days) <= 1) return `${formatDaysAway(instant, now)} ${formatClock(instant)}`;
  return days > 0 && days < 7 ? format(instant, 'EEE HH:mm') : formatDayAndTime(instant, now);
}

/** "just now", "5 min ago", "3 h ago", "yesterday", "6 days ago", and the date after a month. */
export function formatAgo(instant: Instant, now = new Date()): string {
  const minutes = Math.floor((now.getTime() - new Date(instant).getTime()) / 60_000);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;
  return differenceInCalendarDays(now, instant) > 30 ? formatDay(instant, now) : formatDaysAway(instant, now);
}
