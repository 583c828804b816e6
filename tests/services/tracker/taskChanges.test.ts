import {
  applyTaskChanges,
  createTaskChange,
  keepLatestStatuses,
} from '@/services/tracker/taskChanges';
import { buildTask } from '@tests/support/factories/tasks';

const EARLY = '2027-01-11T10:00:00.000Z';
const LATE = '2027-01-11T12:00:00.000Z';

test('a change applies when the device clock is behind the last change', () => {
  const task = buildTask({ status: 'done', changedAt: '2999-01-01T00:00:00.000Z' });

  const [result] = applyTaskChanges([task], [createTaskChange(task, 'todo')]);

  expect(result.status).toBe('todo');
});

test('a queued change does not hide a later change from another device', () => {
  const task = buildTask({ status: 'todo', changedAt: LATE });
  const change = { ...createTaskChange(task, 'done'), changedAt: EARLY };

  expect(applyTaskChanges([task], [change])).toEqual([task]);
});

test('a delayed list response does not revert a synced checkmark', () => {
  const fetchedTask = buildTask({ notes: 'New notes' });
  const checkmark = { status: 'done', changedAt: LATE, doneAt: LATE } as const;
  const cachedTask = { ...fetchedTask, ...checkmark, notes: '' };

  expect(keepLatestStatuses([fetchedTask], [cachedTask])).toEqual([
    { ...fetchedTask, ...checkmark },
  ]);
});
