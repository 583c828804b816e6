import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { formatCount } from '@/utils/numbers';

import { useQueuedChanges } from './useTasks';

/** The offline banner's text on screens that have checkboxes. */
export function useOfflineMessage(): string {
  const { canEdit } = useSelectedStudent();
  const changeCount = useQueuedChanges().length;

  if (changeCount > 0) {
    return `You’re offline. ${formatCount(changeCount, 'checkmark')} will sync later.`;
  }
  return canEdit
    ? 'You’re offline. You can still check off tasks.'
    : 'You’re offline. This is the last saved copy.';
}
