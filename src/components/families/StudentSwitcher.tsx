import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import type { ManagedStudent } from '@/api/generated';
import { Avatar, ChipRow, Icon, IconButton, Text } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useStudentSelection } from '@/contexts/SelectedStudentContext';
import { playSelectionHaptic } from '@/utils/haptics';
import { getFirstName } from '@/utils/text';

/** Lets a parent choose which student the tabs show. Renders nothing for other roles. */
export function StudentSwitcher() {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { students, selectedStudent, selectStudent } = useStudentSelection();
  if (role !== 'parent') return null;

  return (
    <ChipRow isScrollable>
      <View role="tablist" aria-label="Your students" className="flex-row gap-2">
        {students.map((student) => (
          <StudentTab
            key={student.profileId}
            student={student}
            isSelected={student.profileId === selectedStudent?.profileId}
            onPress={() => {
              playSelectionHaptic();
              selectStudent(student.profileId);
            }}
          />
        ))}
      </View>
      <IconButton
        icon="add"
        label="Add a student"
        color="accentText"
        onPress={() => navigation.navigate('AddStudent')}
      />
    </ChipRow>
  );
}

interface StudentTabProps {
  student: ManagedStudent;
  isSelected: boolean;
  onPress: () => void;
}

function StudentTab({ student, isSelected, onPress }: StudentTabProps) {
  const { displayName, canEdit } = student;
  return (
    <Pressable
      role="tab"
      aria-label={canEdit ? displayName : `${displayName}, view only`}
      aria-selected={isSelected}
      onPress={onPress}
      className={`min-h-[44px] flex-row items-center gap-2 rounded-full pl-1.5 pr-4 active:opacity-70 ${isSelected ? 'bg-accent' : 'bg-surface'}`}
    >
      <Avatar name={displayName} size={32} />
      <Text
        variant={isSelected ? 'bodyStrong' : 'bodyMedium'}
        numberOfLines={1}
        className="max-w-[140px]"
      >
        {getFirstName(displayName)}
      </Text>
      {!canEdit && <Icon name="eye-outline" size={16} />}
    </Pressable>
  );
}
