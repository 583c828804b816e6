import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { getUserStorageKey } from '@/services/userStorage';
import { buildTask } from '@tests/support/factories/tasks';
import { buildManagedStudent, buildParent } from '@tests/support/factories/users';
import { openTab, press } from '@tests/support/interactions';
import { createFakeServer, renderApp } from '@tests/support/renderApp';

const LEO_TASK_TITLE = 'Time a 50 free';

/** Leo is the second student, whom the parent has never selected. */
async function renderParentOfTwo() {
  const maya = buildManagedStudent();
  const leo = buildManagedStudent({ displayName: 'Leo Torres' });
  const parent = buildParent([maya, leo]);
  const server = createFakeServer();
  server.state.tracker.tasks = [buildTask({ profileId: leo.profileId, title: LEO_TASK_TITLE })];
  const app = await renderApp({ user: parent, server });
  await app.waitUntilCached(LEO_TASK_TITLE);
  return { app, parent, maya };
}

test('the tasks of a student who was never opened are available offline', async () => {
  const { app } = await renderParentOfTwo();
  app.setOnline(false);
  await app.restart();

  await press('Leo Torres', 'tab');

  expect(await screen.findByRole('checkbox', { name: LEO_TASK_TITLE })).toBeOnTheScreen();
});

test('the profile of a student who was never opened is available offline', async () => {
  const { app } = await renderParentOfTwo();
  app.setOnline(false);
  await app.restart();
  await press('Leo Torres', 'tab');

  await openTab('Profile');

  expect(await screen.findByRole('heading', { name: 'Leo Torres' })).toBeOnTheScreen();
});

test('a student who is no longer linked is deleted from the device', async () => {
  const { app, parent, maya } = await renderParentOfTwo();
  app.server.state.accounts.users.set(parent.id, { ...parent, students: [maya] });

  await app.restart();

  await waitFor(async () => {
    const cache = await AsyncStorage.getItem(getUserStorageKey(parent.id, 'queries'));
    expect(cache).not.toMatch(new RegExp(`Leo Torres|${LEO_TASK_TITLE}`));
  });
});
