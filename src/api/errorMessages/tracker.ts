import type { ErrorMessages } from './types';

export const trackerMessages = {
  task_limit_reached: 'You’ve reached the limit of 500 tasks of your own. Delete one to add more.',
  template_task_fixed: 'Built-in tasks can’t be renamed or deleted.',
  deadline_date_required: 'A deadline needs a date.',
} satisfies ErrorMessages;
