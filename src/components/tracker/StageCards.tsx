import { isSameDay } from 'date-fns/isSameDay';
import { useState, type ReactElement } from 'react';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import type { Stage, TaskSummary } from '@/api/generated';
import { Button, ListCard, StatusTag } from '@/components/ui';
import { getProgress, isDone, STAGES } from '@/services/tracker/taskLists';

import { STAGE_APPEARANCES } from './stages';

const COLLAPSED_OPEN_COUNT = 4;

interface StageCardsProps<Task> {
  tasks: readonly Task[];
  now: Date;
  /** Returns an element keyed by the task's id. */
  renderRow: (task: Task) => ReactElement;
}

/** One card for each stage that has tasks. */
export function StageCards<Task extends TaskSummary>({ tasks, ...props }: StageCardsProps<Task>) {
  return STAGES.map((stage) => {
    const stageTasks = tasks.filter((task) => task.stage === stage);
    if (stageTasks.length === 0) return null;
    return <StageCard key={stage} stage={stage} tasks={stageTasks} {...props} />;
  });
}

/** Collapsed, it shows the next open tasks and those done today, which keeps every stage in reach. */
function StageCard<Task extends TaskSummary>({
  stage,
  tasks,
  now,
  renderRow,
}: StageCardsProps<Task> & { stage: Stage }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { label, tone } = STAGE_APPEARANCES[stage];
  const { doneCount, totalCount } = getProgress(tasks);

  const openTasks = tasks.filter((task) => !isDone(task));
  const doneTasks = tasks.filter(isDone);
  const collapsedTasks = [
    ...openTasks.slice(0, COLLAPSED_OPEN_COUNT),
    ...doneTasks.filter(({ doneAt }) => doneAt !== null && isSameDay(doneAt, now)),
  ];
  const visibleTasks = isExpanded ? [...openTasks, ...doneTasks] : collapsedTasks;
  const toggleLabel = isExpanded ? 'Show less' : `Show all ${totalCount}`;

  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <ListCard
        title={label}
        accessory={<StatusTag label={`${doneCount} of ${totalCount}`} tone={tone} />}
      >
        {visibleTasks.map(renderRow)}
        {collapsedTasks.length < totalCount && (
          <Button
            variant="text"
            size="small"
            label={toggleLabel}
            accessibilityLabel={`${toggleLabel} in ${label}`}
            onPress={() => setIsExpanded(!isExpanded)}
            className="mt-1.5"
          />
        )}
      </ListCard>
    </LayoutAnimationConfig>
  );
}
