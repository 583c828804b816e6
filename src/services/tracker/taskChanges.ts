import type { TaskResponse, TaskStatus } from '@/api/generated';

import type { TaskChange } from './taskQueue';

type Versioned = Pick<TaskResponse, 'changedAt'>;

function getChangeTime({ changedAt }: Versioned): number {
  return changedAt === null ? 0 : Date.parse(changedAt);
}

/** Dates the change after the state that the user saw, even when the device's clock is behind. */
export function createTaskChange(task: TaskResponse, status: TaskStatus): TaskChange {
  const changedAt = new Date(Math.max(Date.now(), getChangeTime(task) + 1)).toISOString();
  return { profileId: task.profileId, taskId: task.id, status, changedAt };
}

/** Returns `task` with the status of `change`, unless `task` changed later. */
function applyLatestStatus(
  task: TaskResponse,
  change: (Versioned & Pick<TaskResponse, 'status'>) | undefined,
): TaskResponse {
  if (!change || getChangeTime(change) <= getChangeTime(task)) return task;
  const { status, changedAt } = change;
  return { ...task, status, changedAt, doneAt: status === 'done' ? changedAt : null };
}

/** Overlays the queued `changes` on fetched `tasks`. */
export function applyTaskChanges(
  tasks: readonly TaskResponse[],
  changes: readonly TaskChange[],
): TaskResponse[] {
  const changesByTaskId = new Map(changes.map((change) => [change.taskId, change]));
  return tasks.map((task) => applyLatestStatus(task, changesByTaskId.get(task.id)));
}

/** Keeps a response that was overtaken by a checkmark from reverting that checkmark. */
export function keepLatestStatuses(
  fetchedTasks: readonly TaskResponse[],
  cachedTasks: readonly TaskResponse[],
): TaskResponse[] {
  const cachedTasksById = new Map(cachedTasks.map((task) => [task.id, task]));
  return fetchedTasks.map((task) => applyLatestStatus(task, cachedTasksById.get(task.id)));
}
