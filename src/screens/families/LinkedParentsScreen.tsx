import { LinkedParentsContent } from '@/components/families/LinkedParentsContent';
import { QueryState, Screen, Skeleton, SkeletonCard, SkeletonGroup } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useFamily } from '@/hooks/families/useFamily';

export function LinkedParentsScreen() {
  const student = useSelectedStudent();
  const familyQuery = useFamily(student.profileId);

  return (
    <Screen
      title="Linked parents"
      header="back"
      onRefresh={familyQuery.refetch}
      hasOfflineBanner={familyQuery.data !== undefined}
    >
      <QueryState
        query={familyQuery}
        skeleton={
          <SkeletonGroup>
            <Skeleton className="h-20 rounded-button" />
            <SkeletonCard lineCount={4} />
            <Skeleton className="h-[52px] rounded-button" />
          </SkeletonGroup>
        }
      >
        {(family) => <LinkedParentsContent student={student} family={family} />}
      </QueryState>
    </Screen>
  );
}
