import { useMutation, useQueryClient } from '@tanstack/react-query';

import { deleteTask, type TaskResponse } from '@/api/generated';
import { createTaskMutation, updateTaskMutation } from '@/api/generated/@tanstack/react-query.gen';
import { cacheTask, removeCachedTask } from '@/services/tracker/taskCache';

export function useCreateTask() {
  const queryClient = useQueryClient();
  return useMutation({
    ...createTaskMutation(),
    onSuccess: (task) => cacheTask(queryClient, task),
  });
}

/** Saves everything except the checkmark, which goes through the task queue. */
export function useUpdateTask() {
  const queryClient = useQueryClient();
  return useMutation({
    ...updateTaskMutation(),
    onSuccess: (task) => cacheTask(queryClient, task),
  });
}

export function useDeleteTask() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (task: TaskResponse) => deleteTask({ path: { task_id: task.id } }),
    onSuccess: (_response, task) => removeCachedTask(queryClient, task),
  });
}
