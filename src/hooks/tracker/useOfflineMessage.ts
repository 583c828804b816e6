import { formatCount } from '@/utils/numbers';

import { useQueuedChanges } from './useTasks';

/** The offline banner's text on screens that have checkboxes. */
export function useOfflineMessage(): string {
  const changeCount = useQueuedChanges().length;
  return changeCount === 0
    ? 'You’re offline. You can still check off tasks.'
    : `You’re offline. ${formatCount(changeCount, 'checkmark')} will sync later.`;
}
