import { describeTaskTiming } from '@/components/tracker/taskTiming';
import { buildTask } from '@tests/support/factories/tasks';

const MONDAY_NIGHT = new Date(2027, 0, 11, 23, 30);

beforeEach(() => jest.useFakeTimers({ now: MONDAY_NIGHT }));
afterEach(() => jest.useRealTimers());

test.each([
  ['2026-11-02', 'was due Nov 2, 2026', 'danger'],
  ['2027-01-09', '2 days overdue', 'danger'],
  ['2027-01-11', 'due today', 'warning'],
  ['2027-01-12', 'due tomorrow', 'warning'],
  ['2027-01-15', 'due Friday', 'warning'],
  ['2027-01-18', 'due Jan 18', 'textMuted'],
  [null, 'no due date', 'textMuted'],
])('describes the due date %s as "%s"', (dueDate, text, color) => {
  expect(describeTaskTiming(buildTask({ dueDate }), MONDAY_NIGHT)).toEqual({ text, color });
});

test('a completed task is never overdue', () => {
  const doneAt = MONDAY_NIGHT.toISOString();
  const task = buildTask({ dueDate: '2027-01-01', status: 'done', doneAt });

  expect(describeTaskTiming(task, MONDAY_NIGHT).text).toBe('done today');
});
