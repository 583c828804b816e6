import { useCallback, useEffect, useState } from 'react';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import type { TaskResponse } from '@/api/generated';
import { CardQueryState, ListCard, ListRow, SkeletonGroup, TextLink } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useCheckTask, type CheckTask } from '@/hooks/tracker/useCheckTask';
import { useForegroundTime } from '@/hooks/tracker/useForegroundTime';
import { useOpenTasks } from '@/hooks/tracker/useOpenTasks';
import { useTasks } from '@/hooks/tracker/useTasks';
import { getProgress, isDone } from '@/services/tracker/taskLists';
import { durations } from '@/theme';
import { joinDetails } from '@/utils/text';

import { STAGE_APPEARANCES } from './stages';
import { TaskCardSkeleton } from './TaskCardSkeleton';
import { TaskRow } from './TaskRow';
import { describeTaskTiming } from './taskTiming';

const NEXT_TASK_COUNT = 3;

/** Keeps a checked task in the list just long enough for its checkmark to be seen. */
function useDelayedRemoval(checkTask: CheckTask) {
  const [retainedTaskId, setRetainedTaskId] = useState<string | null>(null);

  useEffect(() => {
    if (!retainedTaskId) return;
    const timer = setTimeout(() => setRetainedTaskId(null), durations.slide);
    return () => clearTimeout(timer);
  }, [retainedTaskId]);

  const checkAndRetainTask = useCallback<CheckTask>(
    (taskId, isChecked) => {
      setRetainedTaskId(taskId);
      checkTask(taskId, isChecked);
    },
    [checkTask],
  );
  return { retainedTaskId, checkAndRetainTask };
}

export function UpNextCard() {
  const openTasks = useOpenTasks();
  const { profileId, canEdit } = useSelectedStudent();
  const { query, tasks } = useTasks(profileId);
  const { retainedTaskId, checkAndRetainTask } = useDelayedRemoval(useCheckTask(profileId));
  const now = useForegroundTime();

  const { doneCount, totalCount } = getProgress(tasks);
  const nextTasks = tasks
    .filter((task) => !isDone(task) || task.id === retainedTaskId)
    .slice(0, NEXT_TASK_COUNT);

  function renderRow(task: TaskResponse) {
    const { text, color } = describeTaskTiming(task, now);
    return (
      <TaskRow
        key={task.id}
        taskId={task.id}
        title={task.title}
        subtitle={joinDetails(STAGE_APPEARANCES[task.stage].label, text)}
        subtitleColor={color}
        isDone={isDone(task)}
        canEdit={canEdit}
        onCheck={checkAndRetainTask}
      />
    );
  }

  return (
    <CardQueryState
      title="Up next"
      query={query}
      offlineMessage="Connect once to load your tasks. After that they work offline."
      skeleton={
        <SkeletonGroup>
          <TaskCardSkeleton rowCount={3} />
        </SkeletonGroup>
      }
    >
      {() => (
        <LayoutAnimationConfig key={profileId} skipEntering skipExiting>
          <ListCard
            title="Up next"
            accessory={
              totalCount > 0 && (
                <TextLink label={`${doneCount} of ${totalCount} done`} onPress={openTasks} />
              )
            }
          >
            {nextTasks.map(renderRow)}
            {nextTasks.length === 0 && (
              <ListRow
                icon="trophy"
                iconColor="warning"
                title="All caught up"
                subtitle={canEdit ? 'Add your own tasks in the tracker.' : 'Nothing is waiting.'}
                onPress={openTasks}
              />
            )}
          </ListCard>
        </LayoutAnimationConfig>
      )}
    </CardQueryState>
  );
}
