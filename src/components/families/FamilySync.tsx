import { useOfflineStudents } from '@/hooks/families/useOfflineStudents';
import { useUploadFailureToasts } from '@/hooks/media/useUploadFailureToasts';

/** The background work of a student or parent, apart from the tracker's. */
export function FamilySync() {
  useOfflineStudents();
  useUploadFailureToasts();
  return null;
}
