import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useIsOnline } from '@/hooks/useIsOnline';

/** True while the user may edit the selected student's data and is online. */
export function useCanChangeStudent(): boolean {
  const { canEdit } = useSelectedStudent();
  const isOnline = useIsOnline();
  return canEdit && isOnline;
}
