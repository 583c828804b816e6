import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import type { TaskSummary } from '@/api/generated';
import type { ColorName } from '@/theme';
import { formatRelativeDay, formatShortDate, parseDate } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';

const DAYS_PER_WEEK = 7;
// Beyond this a date is gentler, and more useful, than a growing count.
const MAX_COUNTED_OVERDUE_DAYS = 14;

export interface TaskTiming {
  /** Starts in lower case, so that it can follow the stage's name. */
  text: string;
  color: ColorName;
}

function describeDueDate(dueDate: Date, now: Date): TaskTiming {
  const daysLeft = differenceInCalendarDays(dueDate, now);
  if (daysLeft < -MAX_COUNTED_OVERDUE_DAYS) {
    return { text: `was due ${formatShortDate(dueDate)}`, color: 'danger' };
  }
  if (daysLeft < 0) return { text: `${formatCount(-daysLeft, 'day')} overdue`, color: 'danger' };
  if (daysLeft === 0) return { text: 'due today', color: 'warning' };
  if (daysLeft === 1) return { text: 'due tomorrow', color: 'warning' };
  if (daysLeft < DAYS_PER_WEEK) return { text: `due ${format(dueDate, 'EEEE')}`, color: 'warning' };
  return { text: `due ${formatShortDate(dueDate)}`, color: 'textMuted' };
}

export function describeTaskTiming(task: TaskSummary, now: Date): TaskTiming {
  if (task.doneAt) return { text: `done ${formatRelativeDay(task.doneAt)}`, color: 'textMuted' };
  if (!task.dueDate) return { text: 'no due date', color: 'textMuted' };
  return describeDueDate(parseDate(task.dueDate), now);
}
