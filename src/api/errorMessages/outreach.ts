import type { ErrorMessages } from './types';

export const outreachMessages = {
  application_limit_reached: 'The list holds 100 schools. Remove one to add another.',
  recommendation_limit_reached: 'The list holds 50 recommendations. Remove one to add another.',
  share_link_unavailable:
    'A link needs a profile that recruiters can find and, under 18, a linked parent.',
} satisfies ErrorMessages;
