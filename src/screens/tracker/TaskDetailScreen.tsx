import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { TaskEditor } from '@/components/tracker/TaskEditor';
import { EmptyState, QueryState, Screen, SkeletonCard, SkeletonGroup } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useTasks } from '@/hooks/tracker/useTasks';

export function TaskDetailScreen({ route }: StaticScreenProps<{ taskId: string }>) {
  const navigation = useNavigation();
  const { profileId, canEdit } = useSelectedStudent();
  const { query, tasks } = useTasks(profileId);
  const task = tasks.find(({ id }) => id === route.params.taskId);

  if (task) return <TaskEditor key={task.id} task={task} canEdit={canEdit} />;
  return (
    <Screen header="back" title="Task">
      <QueryState
        query={query}
        skeleton={
          <SkeletonGroup>
            <SkeletonCard lineCount={5} />
            <SkeletonCard lineCount={2} />
          </SkeletonGroup>
        }
      >
        {() => (
          <EmptyState
            icon="checkmark-done"
            title="This task is gone"
            message="It was deleted, or it no longer fits this class or discipline."
            actionLabel="Back to tasks"
            onAction={() => navigation.goBack()}
          />
        )}
      </QueryState>
    </Screen>
  );
}
