import { listTasks, type TaskResponse } from '@/api/generated';

import type { Account } from './accounts';

/** Returns a student's tasks as the server stores them, next task first. */
export async function fetchTasks({ client }: Account): Promise<TaskResponse[]> {
  const { data } = await listTasks({ client });
  return data.items;
}
