import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { getErrorStatus } from '@/api/errors';
import { PendingScreen } from '@/components/profiles/PendingScreen';
import { StudentDetail } from '@/components/programs/student/StudentDetail';
import { EmptyState, Screen, Skeleton, SkeletonCard, SkeletonGroup } from '@/components/ui';
import { useRosterStudent } from '@/hooks/programs/useRoster';

export function RosterStudentScreen({ route }: StaticScreenProps<{ profileId: string }>) {
  const navigation = useNavigation();
  const query = useRosterStudent(route.params.profileId);

  if (getErrorStatus(query.error) === 404) {
    return (
      <Screen title="Student" header="back">
        <EmptyState
          icon="person-remove"
          title="No longer on your roster"
          message="This student left your program or was removed."
          actionLabel="Back to roster"
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }
  if (query.data) return <StudentDetail detail={query.data} onRefresh={query.refetch} />;

  return (
    <PendingScreen
      title="Student"
      query={query}
      skeleton={
        <SkeletonGroup>
          <Skeleton className="h-12 rounded-button" />
          <Skeleton className="h-20 rounded-card" />
          <SkeletonCard lineCount={5} />
        </SkeletonGroup>
      }
    />
  );
}
