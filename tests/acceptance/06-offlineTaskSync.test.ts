import { screen, waitFor } from '@testing-library/react-native';

import { openTab, press } from '@tests/support/interactions';
import { createStudent } from '@tests/support/realServer/accounts';
import { fetchTasks } from '@tests/support/realServer/tasks';
import { renderRealApp } from '@tests/support/renderRealApp';

test('6. a task checked after an offline cold start syncs on reconnection', async () => {
  const student = await createStudent();
  const [task] = await fetchTasks(student);
  const app = await renderRealApp({ account: student });
  await app.waitUntilCached(task.title);
  app.setOnline(false);
  await app.restart();
  await press(task.title, 'checkbox');
  await screen.findByText('You’re offline. 1 checkmark will sync later.');
  expect((await fetchTasks(student))[0].status).toBe('todo');

  app.setOnline(true);

  await waitFor(async () => expect((await fetchTasks(student))[0].status).toBe('done'));
});

test('6. Home, Profile and Tracker open from the cache after an offline cold start', async () => {
  const student = await createStudent();
  const [task] = await fetchTasks(student);
  const app = await renderRealApp({ account: student });
  await app.waitUntilCached(task.title);
  await app.waitUntilCached('completeness');
  app.setOnline(false);

  await app.restart();

  expect(await screen.findByText('2 of 8 done')).toBeOnTheScreen();
  await openTab('Profile');
  expect(await screen.findByText(student.displayName)).toBeOnTheScreen();
  await openTab('Tracker');
  expect(await screen.findByRole('progressbar', { name: 'Prepare' })).toBeOnTheScreen();
});
