import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { TaskStatus } from '@/api/generated';
import { useTaskQueue } from '@/contexts/TaskQueueContext';
import { getCachedTasks } from '@/services/tracker/taskCache';
import { applyTaskChanges, createTaskChange } from '@/services/tracker/taskChanges';

/** Returns a stable function, so that passing it to memoized rows never re-renders them. */
export function useSetTaskStatus(profileId: string) {
  const queryClient = useQueryClient();
  const queue = useTaskQueue();

  return useCallback(
    async (taskId: string, status: TaskStatus): Promise<void> => {
      const tasks = applyTaskChanges(getCachedTasks(queryClient, profileId), queue.getChanges());
      const task = tasks.find(({ id }) => id === taskId);
      if (task) await queue.enqueue(createTaskChange(task, status));
    },
    [profileId, queryClient, queue],
  );
}
