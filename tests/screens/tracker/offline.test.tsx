import { screen, waitFor } from '@testing-library/react-native';

import { openTab, press } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

import { renderWithTasks } from './support';

async function startWithCachedTasks() {
  const app = await renderWithTasks();
  await app.waitUntilCached('Cut a reel');
  return app;
}

test('the tracker opens from the cache after a cold start without a network', async () => {
  const app = await startWithCachedTasks();
  app.setOnline(false);

  await app.restart();
  await openTab('Tracker');

  expect(await screen.findByRole('checkbox', { name: 'Add your GPA' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Add a task' })).toBeDisabled();
});

test('an unreachable server shows the same offline state', async () => {
  const app = await startWithCachedTasks();
  app.setServerReachable(false);

  await app.restart();
  await press('Cut a reel', 'checkbox');

  expect(await screen.findByText('You’re offline. 1 checkmark will sync later.')).toBeOnTheScreen();
});

test('an offline checkmark is still shown after a restart', async () => {
  const app = await startWithCachedTasks();
  app.setOnline(false);
  await press('Cut a reel', 'checkbox');

  await app.restart();
  await openTab('Tracker');

  expect(await screen.findByText('Done today · waiting to sync')).toBeOnTheScreen();
});

test('an offline checkmark syncs on reconnection', async () => {
  const app = await startWithCachedTasks();
  app.setOnline(false);
  await press('Cut a reel', 'checkbox');
  await app.restart();

  app.setOnline(true);

  await waitFor(() => expect(app.serverTasks[0].status).toBe('done'));
});

test('a checkmark refused with 401 syncs after the next sign-in', async () => {
  const { server, serverTasks } = await startWithCachedTasks();
  const [user] = server.state.accounts.users.values();
  server.state.accounts.userIdsByToken.clear();
  await press('Cut a reel', 'checkbox');
  await screen.findByText('Email me a code');
  screen.unmount();

  await renderApp({ user, server });

  await waitFor(() => expect(serverTasks[0].status).toBe('done'));
});
