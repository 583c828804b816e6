import { View } from 'react-native';

import type { TaskResponse } from '@/api/generated';
import { EmptyState, QueryState, Skeleton, SkeletonGroup } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useCheckTask } from '@/hooks/tracker/useCheckTask';
import { useForegroundTime } from '@/hooks/tracker/useForegroundTime';
import { useQueuedChanges, useTasks } from '@/hooks/tracker/useTasks';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isDone, STAGES } from '@/services/tracker/taskLists';
import { capitalizeText, joinDetails } from '@/utils/text';

import { StageCards } from './StageCards';
import { StageRings } from './StageRings';
import { TaskCardSkeleton } from './TaskCardSkeleton';
import { TaskRow } from './TaskRow';
import { describeTaskTiming } from './taskTiming';

/** The selected student's progress rings and tasks by stage. It has no scroll view of its own. */
export function TaskList({ onAddTask }: { onAddTask?: () => void }) {
  const { profileId, canEdit } = useSelectedStudent();
  const { query, tasks } = useTasks(profileId);
  const queuedChanges = useQueuedChanges();
  const checkTask = useCheckTask(profileId);
  const isOnline = useIsOnline();
  const now = useForegroundTime();

  function renderRow(task: TaskResponse) {
    const { text, color } = describeTaskTiming(task, now);
    const isWaiting = !isOnline && queuedChanges.some(({ taskId }) => taskId === task.id);
    return (
      <TaskRow
        key={task.id}
        taskId={task.id}
        title={task.title}
        subtitle={joinDetails(capitalizeText(text), isWaiting ? 'waiting to sync' : null)}
        subtitleColor={color}
        isDone={isDone(task)}
        canEdit={canEdit}
        onCheck={checkTask}
      />
    );
  }

  function renderTasks() {
    if (tasks.length === 0) {
      return (
        <EmptyState
          icon="checkmark-done"
          title="No tasks right now"
          message="There are no built-in steps left for this class. Tasks you add will show here."
          actionLabel={onAddTask && 'Add a task'}
          onAction={onAddTask}
        />
      );
    }
    return (
      <View key={profileId} className="gap-card">
        <StageRings tasks={tasks} />
        <StageCards tasks={tasks} now={now} renderRow={renderRow} />
      </View>
    );
  }

  return (
    <QueryState
      query={query}
      skeleton={<TaskListSkeleton />}
      offlineMessage="Connect once to load the tracker. After that it works offline."
    >
      {renderTasks}
    </QueryState>
  );
}

function TaskListSkeleton() {
  return (
    <SkeletonGroup>
      <View className="flex-row">
        {STAGES.map((stage) => (
          <View key={stage} className="flex-1 items-center gap-2.5">
            <Skeleton className="h-[58px] w-[58px] rounded-full" />
            <Skeleton className="h-3 w-12" />
          </View>
        ))}
      </View>
      <TaskCardSkeleton rowCount={4} />
      <TaskCardSkeleton rowCount={2} />
    </SkeletonGroup>
  );
}
