import { View } from 'react-native';

import type { TaskSummary } from '@/api/generated';
import { EmptyState, Icon, ListRow } from '@/components/ui';
import { useForegroundTime } from '@/hooks/tracker/useForegroundTime';
import { isDone } from '@/services/tracker/taskLists';
import { capitalizeText } from '@/utils/text';

import { StageCards } from './StageCards';
import { StageRings } from './StageRings';
import { describeTaskTiming } from './taskTiming';

/** A student's progress as a program leader sees it. */
export function ReadOnlyTracker({ tasks }: { tasks: readonly TaskSummary[] }) {
  const now = useForegroundTime();

  function renderRow(task: TaskSummary) {
    const { text, color } = describeTaskTiming(task, now);
    return (
      <ListRow
        key={task.id}
        title={task.title}
        subtitle={capitalizeText(text)}
        subtitleColor={color}
        isStruck={isDone(task)}
        leading={
          isDone(task) ? (
            <Icon name="checkmark-circle" color="success" size={22} />
          ) : (
            <Icon name="time-outline" color="iconMuted" size={22} />
          )
        }
      />
    );
  }

  if (tasks.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="checkmark-done"
        title="No tasks right now"
        message="This student’s class has no tracker tasks at the moment."
      />
    );
  }
  return (
    <View className="gap-card">
      <StageRings tasks={tasks} />
      <StageCards tasks={tasks} now={now} renderRow={renderRow} />
    </View>
  );
}
