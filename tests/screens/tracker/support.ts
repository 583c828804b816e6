import { screen } from '@testing-library/react-native';

import type { Adapters } from '@/adapters';
import type { Me, TaskResponse } from '@/api/generated';
import type { FakeServer } from '@dev/fakeServer';
import { buildTask } from '@tests/support/factories/tasks';
import { buildStudent } from '@tests/support/factories/users';
import { createFakeServer, renderApp } from '@tests/support/renderApp';

const DEFAULT_TASKS: Partial<TaskResponse>[] = [
  { title: 'Cut a reel', dueDate: '2040-01-01' },
  { title: 'Email coaches', dueDate: '2040-01-02', stage: 'reach_out' },
  { title: 'Join the NCAA', dueDate: '2040-01-03', stage: 'register' },
  { title: 'Add your GPA', dueDate: '2040-01-04' },
];

interface TrackerOptions {
  user?: Me;
  server?: FakeServer;
  /** Given to the user's first student, unless a task names its own `profileId`. */
  tasks?: Partial<TaskResponse>[];
  adapters?: Partial<Adapters>;
}

export async function renderWithTasks({
  user = buildStudent(),
  server = createFakeServer(),
  tasks = DEFAULT_TASKS,
  adapters,
}: TrackerOptions = {}) {
  const { profileId } = user.students[0];
  const serverTasks = tasks.map((fields) => buildTask({ profileId, ...fields }));
  server.state.tracker.tasks = serverTasks;
  return { ...(await renderApp({ user, server, adapters })), serverTasks };
}

export function listCheckboxLabels(): string[] {
  return screen.queryAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
}
