import { useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { useTaskQueue } from '@/contexts/TaskQueueContext';
import { getTasksQueryOptions } from '@/services/tracker/taskCache';
import { applyTaskChanges } from '@/services/tracker/taskChanges';
import { sortTasks } from '@/services/tracker/taskLists';
import type { TaskChange } from '@/services/tracker/taskQueue';

export function useQueuedChanges(): readonly TaskChange[] {
  const queue = useTaskQueue();
  return useSyncExternalStore(queue.subscribe, queue.getChanges);
}

/** Returns the task query, and its tasks in "next" order with the queued checkmarks applied. */
export function useTasks(profileId: string) {
  const query = useQuery(getTasksQueryOptions(profileId));
  const changes = useQueuedChanges();
  const tasks = useMemo(
    () => sortTasks(applyTaskChanges(query.data?.items ?? [], changes)),
    [changes, query.data],
  );
  return { query, tasks };
}
