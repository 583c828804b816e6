import { useNavigation } from '@react-navigation/native';

import { useSelectedStudent } from '@/contexts/SelectedStudentContext';

import { ApplicationSheet } from './ApplicationSheet';

/** Adds a school and opens it, since deadlines and the introduction are the next steps. */
export function NewApplicationSheet(props: { isOpen: boolean; onClose: () => void }) {
  const navigation = useNavigation();
  const { profileId } = useSelectedStudent();

  return (
    <ApplicationSheet
      {...props}
      profileId={profileId}
      onSaved={(applicationId) => navigation.navigate('Application', { applicationId })}
    />
  );
}
