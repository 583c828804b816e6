import { queryOptions, type QueryClient } from '@tanstack/react-query';

import { listTasks, updateTask, type TaskList, type TaskResponse } from '@/api/generated';
import { listTasksQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { persistedQueryOptions } from '@/api/queryOptions';

import { keepLatestStatuses } from './taskChanges';
import type { TaskChange } from './taskQueue';

function getTasksQueryKey(profileId: string) {
  return listTasksQueryKey({ query: { profileId } });
}

export function getCachedTasks(queryClient: QueryClient, profileId: string): TaskResponse[] {
  return queryClient.getQueryData<TaskList>(getTasksQueryKey(profileId))?.items ?? [];
}

export function getTasksQueryOptions(profileId: string) {
  return queryOptions({
    ...persistedQueryOptions,
    queryKey: getTasksQueryKey(profileId),
    async queryFn({ client, signal }): Promise<TaskList> {
      const { data } = await listTasks({ query: { profileId }, signal });
      return { ...data, items: keepLatestStatuses(data.items, getCachedTasks(client, profileId)) };
    },
  });
}

export function invalidateTasks(queryClient: QueryClient, profileId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getTasksQueryKey(profileId) });
}

function updateCachedTasks(
  queryClient: QueryClient,
  profileId: string,
  update: (tasks: TaskResponse[]) => TaskResponse[],
): void {
  const queryKey = getTasksQueryKey(profileId);
  queryClient.setQueryData<TaskList>(
    queryKey,
    (list) => list && { ...list, items: update(list.items) },
    // One fresh task does not make the rest of the list fresh.
    { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
  );
}

/** Replaces the cached copy of `savedTask`, or appends it when it is new or was archived. */
export function cacheTask(queryClient: QueryClient, savedTask: TaskResponse): void {
  updateCachedTasks(queryClient, savedTask.profileId, (tasks) =>
    tasks.some(({ id }) => id === savedTask.id)
      ? tasks.map((task) => (task.id === savedTask.id ? savedTask : task))
      : [...tasks, savedTask],
  );
}

export function removeCachedTask(queryClient: QueryClient, deletedTask: TaskResponse): void {
  updateCachedTasks(queryClient, deletedTask.profileId, (tasks) =>
    tasks.filter(({ id }) => id !== deletedTask.id),
  );
}

export async function sendTaskChange(
  queryClient: QueryClient,
  { taskId, status, changedAt }: TaskChange,
): Promise<void> {
  const { data } = await updateTask({ path: { task_id: taskId }, body: { status, changedAt } });
  cacheTask(queryClient, data);
}
