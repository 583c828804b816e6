import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState, type PropsWithChildren } from 'react';

import { registerSignOutHandler } from '@/services/signOutHandlers';
import { invalidateTasks, sendTaskChange } from '@/services/tracker/taskCache';
import { TaskQueue } from '@/services/tracker/taskQueue';
import { getUserStorageKey } from '@/services/userStorage';
import { useRequiredContext } from '@/utils/useRequiredContext';

import { useCurrentUser } from './CurrentUserContext';

const TaskQueueContext = createContext<TaskQueue | null>(null);

export function TaskQueueProvider({ children }: PropsWithChildren) {
  const { id: userId } = useCurrentUser();
  const queryClient = useQueryClient();
  // Null until the stored checkmarks are read, so that no task is first drawn unchecked.
  const [startedQueue, setStartedQueue] = useState<TaskQueue | null>(null);

  useEffect(() => {
    const queue = new TaskQueue({
      storageKey: getUserStorageKey(userId, 'taskQueue'),
      sendChange: (change) => sendTaskChange(queryClient, change),
    });
    const unsubscribeFromRejections = queue.subscribeToRejections(({ profileId }) => {
      void invalidateTasks(queryClient, profileId);
    });
    const unregisterHandler = registerSignOutHandler({
      countUnsyncedChanges: () => queue.getChanges().length,
      clearUserData: () => queue.stop(),
    });
    // If storage cannot be read, the queue starts empty and still sends new checkmarks.
    void queue
      .start()
      .catch(() => undefined)
      .then(() => setStartedQueue(queue));

    return () => {
      queue.stop();
      unsubscribeFromRejections();
      unregisterHandler();
    };
  }, [queryClient, userId]);

  if (!startedQueue) return null;
  return <TaskQueueContext value={startedQueue}>{children}</TaskQueueContext>;
}

export function useTaskQueue(): TaskQueue {
  return useRequiredContext(TaskQueueContext, 'TaskQueueProvider');
}
