import { useState } from 'react';

import type { ApplicationResponse } from '@/api/generated';
import { TaskRow } from '@/components/tracker/TaskRow';
import { describeTaskTiming } from '@/components/tracker/taskTiming';
import { ListCard, TextLink } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useCanChangeStudent } from '@/hooks/families/useCanChangeStudent';
import { useCheckTask } from '@/hooks/tracker/useCheckTask';
import { useForegroundTime } from '@/hooks/tracker/useForegroundTime';
import { useTasks } from '@/hooks/tracker/useTasks';
import { isDone } from '@/services/tracker/taskLists';
import { capitalizeText } from '@/utils/text';

import { DeadlineSheet } from './DeadlineSheet';

export function DeadlinesCard({ application }: { application: ApplicationResponse }) {
  const { profileId, canEdit } = useSelectedStudent();
  const canChange = useCanChangeStudent();
  const { tasks } = useTasks(profileId);
  const checkTask = useCheckTask(profileId);
  const now = useForegroundTime();
  const [isAdding, setIsAdding] = useState(false);

  const deadlines = tasks.filter((task) => task.applicationId === application.id);
  const isClosed = application.status === 'closed';
  const emptyText = isClosed
    ? 'Open deadlines are paused while this one is closed.'
    : 'None yet. Deadlines also show up on Home.';

  return (
    <>
      <ListCard
        title="Deadlines"
        subtitle={deadlines.length === 0 ? emptyText : undefined}
        accessory={
          canChange &&
          !isClosed && (
            <TextLink
              label="Add"
              accessibilityLabel="Add a deadline"
              onPress={() => setIsAdding(true)}
            />
          )
        }
      >
        {deadlines.map((task) => {
          const { text, color } = describeTaskTiming(task, now);
          return (
            <TaskRow
              key={task.id}
              taskId={task.id}
              title={task.title}
              subtitle={capitalizeText(text)}
              subtitleColor={color}
              isDone={isDone(task)}
              canEdit={canEdit}
              onCheck={checkTask}
            />
          );
        })}
      </ListCard>
      {isAdding && (
        <DeadlineSheet
          profileId={profileId}
          application={application}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
