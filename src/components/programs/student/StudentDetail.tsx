import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { RosterStudent, RosterStudentDetail } from '@/api/generated';
import { ProfileView } from '@/components/profiles/ProfileView';
import { Avatar, EmptyState, Screen, SegmentedControl, Text } from '@/components/ui';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { getFirstName, joinDetails } from '@/utils/text';

import { CommentList } from '../CommentList';
import { describeActivity } from '../roster/readiness';
import { CommentComposer } from './CommentComposer';
import { StudentMenuButton } from './StudentMenuButton';
import { StudentProgress } from './StudentProgress';

const SEGMENTS = [
  { value: 'progress', label: 'Progress' },
  { value: 'profile', label: 'Profile' },
  { value: 'comments', label: 'Comments' },
] as const;

type Segment = (typeof SEGMENTS)[number]['value'];

interface StudentDetailProps {
  detail: RosterStudentDetail;
  onRefresh: () => unknown;
}

export function StudentDetail({ detail, onRefresh }: StudentDetailProps) {
  const navigation = useNavigation();
  const [segment, setSegment] = useState<Segment>('progress');
  const [commentDraft, setCommentDraft] = useState('');
  const { allowLeaving } = useUnsavedChangesGuard(commentDraft.trim() !== '');
  const { student, profile } = detail;
  const firstName = getFirstName(student.displayName);

  function leaveScreen() {
    allowLeaving();
    navigation.goBack();
  }

  const headerProps = {
    header: 'back',
    headerContent: <StudentHeading student={student} />,
    headerRight: <StudentMenuButton student={student} onRemoved={leaveScreen} />,
  } as const;
  const segmentProps = { options: SEGMENTS, value: segment, onChange: setSegment };

  if (!profile) {
    return (
      <Screen {...headerProps} onRefresh={onRefresh}>
        <EmptyState
          icon="lock-closed"
          title="This profile is private"
          message={`${firstName} is on your roster. You’ll see their progress once their family shares it with programs.`}
        />
      </Screen>
    );
  }
  if (segment === 'comments') {
    return (
      <Screen
        {...headerProps}
        layout="fixed"
        footer={
          <CommentComposer
            profileId={student.profileId}
            draft={commentDraft}
            onChangeDraft={setCommentDraft}
          />
        }
      >
        <SegmentedControl {...segmentProps} className="mx-gutter mb-card" />
        <CommentList
          profileId={student.profileId}
          empty={
            <EmptyState
              icon="chatbubble-ellipses"
              title="No comments yet"
              message={`Give ${firstName} a next step. Their parents see what you write, too.`}
            />
          }
        />
      </Screen>
    );
  }
  return (
    <Screen {...headerProps} onRefresh={onRefresh}>
      <SegmentedControl {...segmentProps} />
      {segment === 'progress' ? (
        <StudentProgress detail={detail} onComment={() => setSegment('comments')} />
      ) : (
        <ProfileView profile={profile} isEmbedded />
      )}
    </Screen>
  );
}

function StudentHeading({ student }: { student: RosterStudent }) {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={student.displayName} />
      <View className="flex-1">
        <Text role="heading" variant="subheading" numberOfLines={1}>
          {student.displayName}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {joinDetails(student.team, student.isPrivate ? 'Private' : describeActivity(student))}
        </Text>
      </View>
    </View>
  );
}
