import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { RosterStudent } from '@/api/generated';
import { Avatar, ProgressRing, StatusTag, Text } from '@/components/ui';

import { describeActivity, READINESS_COLORS } from './readiness';
import { PROFILE_COLUMN_CLASS_NAME, TASKS_COLUMN_CLASS_NAME } from './RosterTableHeader';

function getAccessibilityLabel(student: RosterStudent): string {
  if (student.isPrivate) return `${student.displayName}, private profile`;
  return [
    student.displayName,
    student.gradYear && `class of ${student.gradYear}`,
    describeActivity(student),
    `${student.doneTaskCount} of ${student.totalTaskCount} tasks done`,
    `profile ${student.completeness}% complete`,
  ]
    .filter(Boolean)
    .join(', ');
}

export const RosterStudentRow = memo(function RosterStudentRow({
  student,
}: {
  student: RosterStudent;
}) {
  const navigation = useNavigation();
  const { profileId, displayName, gradYear, completeness, readiness } = student;

  return (
    <Pressable
      role="button"
      aria-label={getAccessibilityLabel(student)}
      onPress={() => navigation.navigate('RosterStudent', { profileId })}
      className="min-h-[64px] flex-row items-center gap-2 py-2.5 active:opacity-70"
    >
      <Avatar name={displayName} size={40} />
      <View className="flex-1 pl-1">
        <Text variant="bodyMedium" numberOfLines={2}>
          {displayName}
        </Text>
        {!student.isPrivate && (
          <Text variant="caption" color="textMuted">
            {gradYear ? `${gradYear} · ` : ''}
            <Text variant="caption" color={student.isInactive ? 'danger' : 'textMuted'}>
              {describeActivity(student)}
            </Text>
          </Text>
        )}
      </View>
      {completeness === null || readiness === null ? (
        <StatusTag label="Private" tone="neutral" icon="lock-closed" />
      ) : (
        <>
          <View className={TASKS_COLUMN_CLASS_NAME}>
            <Text variant="bodyMedium">{`${student.doneTaskCount}/${student.totalTaskCount}`}</Text>
          </View>
          <View className={PROFILE_COLUMN_CLASS_NAME}>
            <ProgressRing
              percent={completeness}
              label="Profile completeness"
              size={42}
              color={READINESS_COLORS[readiness]}
            />
          </View>
        </>
      )}
    </Pressable>
  );
});
