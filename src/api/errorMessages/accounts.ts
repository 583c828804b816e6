import type { ErrorMessages } from './types';

export const accountsMessages = {
  account_suspended: 'This account is suspended. Contact support if you think that’s a mistake.',
  email_locked: 'Too many wrong codes. Wait 15 minutes, then ask for a new one.',
  email_taken: 'Another Marquee account already uses that email.',
  export_limit_reached: 'You’ve asked for several exports today. Try again tomorrow.',
  invalid_code: 'That code is wrong or has expired. Check your latest email.',
  name_locked: 'This name can’t be changed here. Contact support to correct it.',
  role_already_chosen: 'This account is already set up.',
  sign_in_limit_reached: 'We’ve sent a lot of codes to this email. Try again in an hour.',
} satisfies ErrorMessages;
