import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { NewTaskSheet } from '@/components/tracker/NewTaskSheet';
import { ReminderPromptCard } from '@/components/tracker/ReminderPromptCard';
import { TaskList } from '@/components/tracker/TaskList';
import { IconButton, Screen } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useOfflineMessage } from '@/hooks/tracker/useOfflineMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { invalidateTasks } from '@/services/tracker/taskCache';

export function TrackerScreen() {
  const queryClient = useQueryClient();
  const { role } = useCurrentUser();
  const { profileId, displayName, canEdit } = useSelectedStudent();
  const isOnline = useIsOnline();
  const offlineMessage = useOfflineMessage();
  const [isAddingTask, setIsAddingTask] = useState(false);

  function openNewTask() {
    setIsAddingTask(true);
  }

  return (
    <Screen
      title="Tracker"
      eyebrow={role === 'parent' ? displayName : undefined}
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
      <TaskList onAddTask={canEdit && isOnline ? openNewTask : undefined} />
      <ReminderPromptCard />
      <NewTaskSheet
        profileId={profileId}
        isOpen={isAddingTask}
        onClose={() => setIsAddingTask(false)}
      />
    </Screen>
  );
}
