// The convergence test relies on the in-memory server ordering checkmarks as the real one does.
import { updateTask, type TaskStatus } from '@/api/generated';
import { createClient } from '@/api/generated/client';
import { FAKE_API_URL, FakeServer } from '@dev/fakeServer';
import { buildTask } from '@tests/support/factories/tasks';
import { buildStudent } from '@tests/support/factories/users';
import { createStudent } from '@tests/support/realServer/accounts';
import { fetchTasks } from '@tests/support/realServer/tasks';

const EARLY = '2020-01-01T10:00:00Z';
const LATE = '2020-01-01T12:00:00Z';

async function createFakeTask() {
  const server = new FakeServer();
  const user = buildStudent();
  const task = buildTask({ profileId: user.students[0].profileId });
  server.state.tracker.tasks = [task];
  const client = createClient({
    baseURL: FAKE_API_URL,
    adapter: server.axiosAdapter,
    headers: { Authorization: `Bearer ${server.addUser(user)}` },
  });
  return { client, task };
}

async function createRealTask() {
  const student = await createStudent();
  const [task] = await fetchTasks(student);
  return { client: student.client, task };
}

describe.each([
  ['in-memory', createFakeTask],
  ['real', createRealTask],
])('the %s server', (_name, createTask) => {
  let setStatus: (status: TaskStatus, changedAt: string) => ReturnType<typeof updateTask<true>>;

  beforeEach(async () => {
    const { client, task } = await createTask();
    setStatus = (status, changedAt) =>
      updateTask({ client, path: { task_id: task.id }, body: { status, changedAt } });
  });

  it('ignores a check that is older than an uncheck', async () => {
    await setStatus('todo', LATE);

    const { data } = await setStatus('done', EARLY);

    expect(data).toMatchObject({ status: 'todo', doneAt: null });
  });

  it('keeps the latest doneAt', async () => {
    await setStatus('done', EARLY);

    const { data } = await setStatus('done', LATE);

    expect(new Date(data.doneAt ?? '')).toEqual(new Date(LATE));
  });

  it('caps changedAt at its own time', async () => {
    const { data } = await setStatus('done', '2999-01-01T00:00:00Z');

    expect(Date.parse(data.changedAt ?? '')).toBeLessThanOrEqual(Date.now());
  });
});
