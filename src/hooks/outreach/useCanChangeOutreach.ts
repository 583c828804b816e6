import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useIsOnline } from '@/hooks/useIsOnline';

export function useCanChangeOutreach(): boolean {
  const { canEdit } = useSelectedStudent();
  const isOnline = useIsOnline();
  return canEdit && isOnline;
}
