import { LinkedParentsContent } from '@/components/families/LinkedParentsContent';
import { QueryState, Screen, SkeletonRows } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useFamily } from '@/hooks/families/useFamily';

export function LinkedParentsScreen() {
  const student = useSelectedStudent();
  const familyQuery = useFamily(student.profileId);

  return (
    <Screen title="Linked parents" header="back" onRefresh={familyQuery.refetch}>
      <QueryState query={familyQuery} skeleton={<SkeletonRows count={2} />}>
        {(family) => <LinkedParentsContent student={student} family={family} />}
      </QueryState>
    </Screen>
  );
}
