import type { TaskList, TaskResponse, TaskStatus } from '@/api/generated';
import { zTaskUpdate } from '@/api/generated/zod.gen';

import { FakeApiError, parseInput, type AuthenticatedRequest, type FakeRoutes } from '../http';

export interface TrackerState {
  /** In the order that `GET /tasks` returns. */
  tasks: TaskResponse[];
}

export function createTrackerState(): TrackerState {
  return { tasks: [] };
}

function requireStudent({ user }: AuthenticatedRequest, profileId: string | undefined) {
  const student = user.students.find((candidate) => candidate.profileId === profileId);
  if (!student) throw new FakeApiError(404, 'not_found');
  return student;
}

function applyStatus(task: TaskResponse, status: TaskStatus, changedAt?: string | null): void {
  const changeTime = Math.min(changedAt ? Date.parse(changedAt) : Infinity, Date.now());
  if (task.changedAt && changeTime < Date.parse(task.changedAt)) return;
  task.status = status;
  task.changedAt = new Date(changeTime).toISOString();
  task.doneAt = status === 'done' ? task.changedAt : null;
}

export const trackerRoutes: FakeRoutes = {
  'GET /tasks': (request): TaskList => {
    const { query, state, user } = request;
    const ownProfileId = user.role === 'student' ? user.students[0].profileId : undefined;
    const { profileId } = requireStudent(request, query.profileId ?? ownProfileId);
    const items = state.tracker.tasks.filter((task) => task.profileId === profileId);
    return { items, nextCursor: null };
  },

  'PATCH /tasks/:id': (request): TaskResponse => {
    const update = parseInput(zTaskUpdate, request.body);
    const task = request.state.tracker.tasks.find(({ id }) => id === request.params.id);
    if (!task) throw new FakeApiError(404, 'not_found');
    if (!requireStudent(request, task.profileId).canEdit) {
      throw new FakeApiError(403, 'read_only_access');
    }
    if (task.templateCode && (update.title || update.stage)) {
      throw new FakeApiError(422, 'template_task_fixed');
    }

    task.title = update.title ?? task.title;
    task.stage = update.stage ?? task.stage;
    task.notes = update.notes ?? task.notes;
    if (update.dueDate !== undefined) task.dueDate = update.dueDate;
    if (update.status) applyStatus(task, update.status, update.changedAt);
    return task;
  },
};
