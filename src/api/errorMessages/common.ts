import type { ErrorMessages } from './types';

export const commonMessages = {
  conflict: 'This changed while you were looking at it. Refresh and try again.',
  forbidden: 'Your account can’t do that.',
  internal_error: 'Something went wrong on our side. Please try again.',
  invalid_input: 'Something doesn’t look right. Check what you entered.',
  not_found: 'This isn’t available any more.',
  parent_required: 'A parent or guardian needs to do this.',
  payload_too_large: 'That’s too large to send.',
  rate_limited: 'You’re going a little fast. Wait a moment and try again.',
  read_only_access: 'You can view this profile, but not change it.',
  service_unavailable: 'Marquee is busy right now. Please try again in a moment.',
  unauthorized: 'Please sign in again.',
  verification_pending: 'We’re still verifying your account.',
} satisfies ErrorMessages;
