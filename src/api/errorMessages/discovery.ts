import type { ErrorMessages } from './types';

export const discoveryMessages = {
  saved_search_limit: 'You can keep 20 saved searches. Delete one to make room for this one.',
} satisfies ErrorMessages;
