import { differenceInCalendarDays, differenceInMinutes, isSameYear } from 'date-fns';

// Constructing a formatter is slow on Hermes, so each is built once. All follow the device locale.
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'short' });
const dayFormat = new Intl.DateTimeFormat(undefined, { month: 'short', day: 'numeric' });
const fullDateFormat = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});
const dateTimeFormat = new Intl.DateTimeFormat(undefined, {
  weekday: 'short',
  year: 'numeric',
  month: 'long',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

/** A date of the previous year omits its year up to this age. */
const YEARLESS_DAYS = 90;

/** Returns "9:32 AM", "Yesterday", "Sat", "Jan 3" or "Dec 29, 2025", by the age of `dateMs`. */
export function formatListDate(dateMs: number, nowMs: number): string {
  const ageInDays = differenceInCalendarDays(nowMs, dateMs);
  if (ageInDays === 0) return timeFormat.format(dateMs);
  if (ageInDays === 1) return 'Yesterday';
  if (ageInDays > 1 && ageInDays < 7) return weekdayFormat.format(dateMs);
  const isYearObvious = isSameYear(dateMs, nowMs) || (ageInDays > 0 && ageInDays < YEARLESS_DAYS);
  return (isYearObvious ? dayFormat : fullDateFormat).format(dateMs);
}

/** Like `formatListDate`, for use inside a sentence: "9:12 AM", "yesterday", "Jan 3". */
export function formatSyncTime(dateMs: number, nowMs: number): string {
  return differenceInCalendarDays(nowMs, dateMs) === 1
    ? 'yesterday'
    : formatListDate(dateMs, nowMs);
}

/** Returns "just now" or "5 min ago" within the hour, and `formatSyncTime` after it. */
export function formatElapsedTime(dateMs: number, nowMs: number): string {
  const ageInMinutes = differenceInMinutes(nowMs, dateMs);
  if (ageInMinutes < 1) return 'just now';
  if (ageInMinutes < 60) return `${ageInMinutes} min ago`;
  return formatSyncTime(dateMs, nowMs);
}

/** Returns "Mon, December 29, 2025 at 9:32 AM". */
export function formatDateTime(dateMs: number): string {
  return dateTimeFormat.format(dateMs);
}
