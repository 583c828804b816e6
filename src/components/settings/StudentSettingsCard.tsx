import { useNavigation } from '@react-navigation/native';

import { VISIBILITY_LABELS } from '@/components/profiles/labels';
import { ListCard, ListRow } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { getFirstName } from '@/utils/text';

/** The settings of the selected student's profile. */
export function StudentSettingsCard() {
  const navigation = useNavigation();
  const isParent = useCurrentUser().role === 'parent';
  const { profileId, displayName, visibility, canExportOrDelete } = useSelectedStudent();
  const profileName = `${getFirstName(displayName)}’s profile`;

  return (
    <ListCard title={isParent ? profileName : 'Your profile'}>
      <ListRow
        icon="eye"
        iconColor="success"
        title="Visibility"
        subtitle={VISIBILITY_LABELS[visibility].title}
        onPress={() => navigation.navigate('Visibility')}
      />
      <ListRow
        icon="heart"
        iconColor="danger"
        title="Linked parents"
        onPress={() => navigation.navigate('LinkedParents')}
      />
      <ListRow
        icon="school"
        iconColor="info"
        title="Linked programs"
        onPress={() => navigation.navigate('LinkedPrograms')}
      />
      <ListRow
        icon="hand-left"
        iconColor="warning"
        title="Blocked recruiters"
        onPress={() => navigation.navigate('BlockedRecruiters')}
      />
      {isParent && canExportOrDelete && (
        <ListRow
          icon="trash"
          isDestructive
          title={`Delete ${profileName}`}
          onPress={() => navigation.navigate('DeleteStudent', { profileId, displayName })}
        />
      )}
    </ListCard>
  );
}
