import { Banner } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { getFirstName } from '@/utils/text';

/** Explains the missing controls to a view-only parent. Renders nothing for anyone else. */
export function ViewOnlyBanner() {
  const { displayName, canEdit } = useSelectedStudent();
  if (canEdit) return null;
  return (
    <Banner
      icon="eye"
      message={`You can follow ${getFirstName(displayName)}’s progress, but not make changes.`}
    />
  );
}
