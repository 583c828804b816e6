import type { ErrorMessages } from './types';

export const messagingMessages = {
  message_limit_reached: 'That’s 60 messages in a minute. Wait a moment, then retry.',
  request_already_answered: 'This request has already been answered.',
  request_already_pending: 'You already have a request waiting for this student.',
  request_cooldown: 'You can ask again 90 days after a decline or an ended conversation.',
  request_expired: 'This request has expired.',
  request_limit_reached: 'You’ve reached the limit of 20 contact requests a day. Try tomorrow.',
  thread_already_open: 'You’re already talking with this student. Look in your Inbox.',
  thread_not_open: 'This conversation isn’t open.',
  thread_paused: 'This conversation is paused.',
  upgrade_required: 'Live updates aren’t available on this network.',
} satisfies ErrorMessages;
