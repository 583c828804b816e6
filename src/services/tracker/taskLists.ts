import type { Stage, TaskSummary } from '@/api/generated';
import { zStage } from '@/api/generated/zod.gen';

export const STAGES: readonly Stage[] = zStage.options;

const NO_DUE_DATE = '9999-12-31';

export interface TaskProgress {
  doneCount: number;
  totalCount: number;
  percent: number;
}

export function isDone(task: TaskSummary): boolean {
  return task.status === 'done';
}

export function getProgress(tasks: readonly TaskSummary[]): TaskProgress {
  const doneCount = tasks.filter(isDone).length;
  const totalCount = tasks.length;
  return { doneCount, totalCount, percent: Math.floor((100 * doneCount) / (totalCount || 1)) };
}

/** Orders by due date, then stage. Ties keep the server's template order. */
export function sortTasks<Task extends TaskSummary>(tasks: readonly Task[]): Task[] {
  return [...tasks].sort(
    (first, second) =>
      Date.parse(first.dueDate ?? NO_DUE_DATE) - Date.parse(second.dueDate ?? NO_DUE_DATE) ||
      STAGES.indexOf(first.stage) - STAGES.indexOf(second.stage),
  );
}
