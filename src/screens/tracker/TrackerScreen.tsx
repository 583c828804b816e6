import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { StudentSwitcher } from '@/components/families/StudentSwitcher';
import { NewTaskSheet } from '@/components/tracker/NewTaskSheet';
import { TaskList } from '@/components/tracker/TaskList';
import { IconButton, Screen } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useOfflineMessage } from '@/hooks/tracker/useOfflineMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { invalidateTasks } from '@/services/tracker/taskCache';

export function TrackerScreen() {
  const queryClient = useQueryClient();
  const { profileId, canEdit } = useSelectedStudent();
  const isOnline = useIsOnline();
  const offlineMessage = useOfflineMessage();
  const [isAddingTask, setIsAddingTask] = useState(false);

  function openNewTask() {
    setIsAddingTask(true);
  }

  return (
    <Screen
      title="Tracker"
      offlineMessage={offlineMessage}
      onRefresh={() => invalidateTasks(queryClient, profileId)}
      headerRight={
        canEdit && (
          <IconButton
            icon="add"
            label="Add a task"
            variant="accent"
            isDisabled={!isOnline}
            onPress={openNewTask}
          />
        )
      }
    >
      <StudentSwitcher />
      <TaskList onAddTask={canEdit && isOnline ? openNewTask : undefined} />
      <NewTaskSheet
        profileId={profileId}
        isOpen={isAddingTask}
        onClose={() => setIsAddingTask(false)}
      />
    </Screen>
  );
}
