import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "04:12", or "1:04:12" from one hour. A negative `durationMs` is shown as zero. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const text = `${padTwoDigits(Math.floor(totalSeconds / 60) % 60)}:${padTwoDigits(totalSeconds % 60)}`;
  return hours > 0 ? `${hours}:${text}` : text;
}

/** "4:20" for 4 hours and 20 minutes. */
export function formatHoursAndMinutes(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / 60_000);
  return `${Math.floor(totalMinutes / 60)}:${padTwoDigits(totalMinutes % 60)}`;
}

/** The largest whole unit: "12 s", "5 min", "2 h", "3 d". */
export function formatAge(ageMs: number): string {
  const seconds = Math.max(0, Math.floor(ageMs / 1000));
  if (seconds < 60) return `${seconds} s`;
  if (seconds < 3600) return `${Math.floor(seconds / 60)} min`;
  if (seconds < 86_400) return `${Math.floor(seconds / 3600)} h`;
  return `${Math.floor(seconds / 86_400)} d`;
}

export function formatTimeOfDay(timestamp: number): string {
  return format(timestamp, 'HH:mm');
}

/** "Today", "Yesterday", a weekday within the last week, otherwise the date. */
export function formatRelativeDay(timestamp: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount > 1 && dayCount < 7) return format(timestamp, 'EEE');
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy');
}
