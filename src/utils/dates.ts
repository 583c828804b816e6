import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from './numbers';

/** A Date, an ISO timestamp or a `yyyy-MM-dd` calendar date. */
type DateInput = Date | string;

/** Reads a calendar date as local midnight; `new Date(value)` would read it as UTC. */
export function parseDate(value: DateInput): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

function countDaysSince(value: DateInput): number {
  return differenceInCalendarDays(new Date(), parseDate(value));
}

/** "Mar 1, 2028" */
export function formatDate(value: DateInput): string {
  return format(parseDate(value), 'MMM d, yyyy');
}

/** "Mar 1" in the current year, otherwise "Mar 1, 2028". */
export function formatShortDate(value: DateInput): string {
  const date = parseDate(value);
  return isThisYear(date) ? format(date, 'MMM d') : formatDate(date);
}

/** "6:12 PM" */
export function formatTime(value: DateInput): string {
  return format(parseDate(value), 'h:mm a');
}

/** "Sat, Mar 1 · 6:12 PM" */
export function formatDateTime(value: DateInput): string {
  return `${format(parseDate(value), 'EEE')}, ${formatShortDate(value)} · ${formatTime(value)}`;
}

/** A past day, to follow a verb: "today", "yesterday", "Friday", "3 weeks ago". */
export function formatRelativeDay(value: DateInput): string {
  const dayCount = countDaysSince(value);
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  if (dayCount < 7) return format(parseDate(value), 'EEEE');
  if (dayCount < 60) return `${formatCount(Math.floor(dayCount / 7), 'week')} ago`;
  if (dayCount < 365) return `${formatCount(Math.floor(dayCount / 30), 'month')} ago`;
  return `${formatCount(Math.floor(dayCount / 365), 'year')} ago`;
}

/** "9:02 AM", "Yesterday 6:12 PM" or "Jan 8 6:12 PM". */
export function formatTimestamp(value: DateInput): string {
  const dayCount = countDaysSince(value);
  if (dayCount <= 0) return formatTime(value);
  return `${dayCount === 1 ? 'Yesterday' : formatShortDate(value)} ${formatTime(value)}`;
}

/** "9:02 AM", "Yesterday", "Fri" or "Jan 8". */
export function formatCompactTimestamp(value: DateInput): string {
  const dayCount = countDaysSince(value);
  if (dayCount <= 0) return formatTime(value);
  if (dayCount === 1) return 'Yesterday';
  return dayCount < 7 ? format(parseDate(value), 'EEE') : formatShortDate(value);
}
