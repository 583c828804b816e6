import { CommentList } from '@/components/programs/CommentList';
import { EmptyState, Screen } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';

export function LeaderCommentsScreen() {
  const { profileId } = useSelectedStudent();

  return (
    <Screen title="Comments" header="back" layout="fixed">
      <CommentList
        profileId={profileId}
        empty={
          <EmptyState
            icon="chatbubble-ellipses"
            title="No comments yet"
            message="Notes from your coaches and directors appear here."
          />
        }
      />
    </Screen>
  );
}
