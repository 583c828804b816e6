import type { ErrorMessages } from './types';

export const moderationMessages = {
  already_decided: 'Another admin has already handled this one.',
  report_limit_reached: 'That’s 50 reports today, the limit. Contact support if this is urgent.',
} satisfies ErrorMessages;
