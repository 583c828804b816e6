import { screen, waitFor } from '@testing-library/react-native';

import { buildManagedStudent, buildParent } from '@tests/support/factories/users';
import { press } from '@tests/support/interactions';

import { listCheckboxLabels, renderWithTasks } from './support';

async function waitForNextTasks(titles: string[]): Promise<void> {
  await waitFor(() => expect(listCheckboxLabels()).toEqual(titles));
}

test('shows the three open tasks that are due first', async () => {
  await renderWithTasks({
    tasks: [
      { title: 'Undated' },
      { title: 'Apply', dueDate: '2040-01-02', stage: 'apply' },
      { title: 'Prepare', dueDate: '2040-01-02' },
      { title: 'Earliest', dueDate: '2040-01-01', stage: 'apply' },
      { title: 'Finished', dueDate: '2039-01-01', status: 'done' },
    ],
  });

  await waitForNextTasks(['Earliest', 'Prepare', 'Apply']);
});

test('moves the next task up when one is checked', async () => {
  await renderWithTasks();

  await press('Cut a reel', 'checkbox');

  await waitForNextTasks(['Email coaches', 'Join the NCAA', 'Add your GPA']);
});

test('Undo reopens the task', async () => {
  const { serverTasks } = await renderWithTasks();
  await press('Cut a reel', 'checkbox');
  await waitFor(() => expect(serverTasks[0].status).toBe('done'));

  await press('Undo');

  await waitFor(() => expect(serverTasks[0].status).toBe('todo'));
  await waitForNextTasks(['Cut a reel', 'Email coaches', 'Join the NCAA']);
});

test('says so when every task is done', async () => {
  await renderWithTasks({ tasks: [{ status: 'done' }] });

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('paints from the cache before any response', async () => {
  const app = await renderWithTasks();
  await app.waitUntilCached('Cut a reel');
  const handle = jest.spyOn(app.server, 'handle').mockReturnValue(new Promise(() => undefined));

  await app.restart();

  await waitForNextTasks(['Cut a reel', 'Email coaches', 'Join the NCAA']);
  expect(handle).toHaveBeenCalledWith(expect.objectContaining({ requestLine: 'GET /tasks' }));
});

test('shows the tasks of the student that a parent selects', async () => {
  const leo = buildManagedStudent({ displayName: 'Leo Torres' });
  await renderWithTasks({
    user: buildParent([buildManagedStudent(), leo]),
    tasks: [{ title: 'Cut a reel' }, { title: 'Record times', profileId: leo.profileId }],
  });
  await waitForNextTasks(['Cut a reel']);

  await press(/Leo/, 'tab');

  await waitForNextTasks(['Record times']);
});
