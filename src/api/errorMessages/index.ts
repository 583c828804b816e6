import type { ErrorCode } from '../generated';
import { accountsMessages } from './accounts';
import { commonMessages } from './common';
import { discoveryMessages } from './discovery';
import { familiesMessages } from './families';
import { mediaMessages } from './media';
import { messagingMessages } from './messaging';
import { moderationMessages } from './moderation';
import { outreachMessages } from './outreach';
import { profilesMessages } from './profiles';
import { programsMessages } from './programs';
import { trackerMessages } from './tracker';

/** The type makes tsc fail when the server adds a code that has no message. */
export const errorMessages: Record<ErrorCode, string> = {
  ...accountsMessages,
  ...commonMessages,
  ...discoveryMessages,
  ...familiesMessages,
  ...mediaMessages,
  ...messagingMessages,
  ...moderationMessages,
  ...outreachMessages,
  ...profilesMessages,
  ...programsMessages,
  ...trackerMessages,
};

export const fallbackMessages = {
  invalidField: 'Check this and try again.',
  offline: 'You’re offline. Check your connection and try again.',
  timeout: 'That took too long. Please try again.',
  unexpected: 'Something went wrong on our side. Please try again.',
};
