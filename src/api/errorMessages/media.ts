import type { ErrorMessages } from './types';

export const mediaMessages = {
  invalid_profile_photo: 'Choose one of your images for the profile photo.',
  media_limit_reached: 'Your profile is full. Delete an item to make room.',
  media_order_stale: 'Your media just changed on another phone. Try moving it again.',
  media_too_large: 'That file is too big. Choose a smaller one.',
  storage_unavailable: 'We couldn’t save it just now. Try again in a few minutes.',
} satisfies ErrorMessages;
