import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { getMe } from '@/api/generated';
import { registerSignOutHandler } from '@/services/signOutHandlers';
import { getUserStorageKey } from '@/services/userStorage';
import { buildAdmin } from '@tests/support/factories/users';
import { openTab, press } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const WELCOME_BUTTON = 'Email me a code';

async function renderSettings() {
  const user = buildAdmin();
  const app = await renderApp({ user });
  await openTab('Settings');
  return { ...app, user };
}

async function signOut() {
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await screen.findByText(WELCOME_BUTTON);
}

describe('signing out', () => {
  it('ends the session on the server', async () => {
    const { server } = await renderSettings();

    await signOut();

    expect(server.state.accounts.userIdsByToken.size).toBe(0);
  });

  it('deletes everything that the user stored on the device', async () => {
    const { user, waitUntilCached } = await renderSettings();
    await AsyncStorage.setItem(getUserStorageKey(user.id, 'queue'), '[]');
    await waitUntilCached(user.email);

    await signOut();

    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  });

  it('leaves the data of another user on the device', async () => {
    await renderSettings();
    const otherKey = getUserStorageKey('other-user', 'queue');
    await AsyncStorage.setItem(otherKey, '[]');

    await signOut();

    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([otherKey]));
  });

  it('works without a connection', async () => {
    const { adapters, setOnline } = await renderSettings();
    setOnline(false);

    await signOut();

    expect(await adapters.tokenStore.load()).toBeNull();
  });

  it('warns about unsynced changes', async () => {
    await renderSettings();
    const unregister = registerSignOutHandler({ countUnsyncedChanges: () => 2 });

    await press('Sign out');
    unregister();

    expect(
      await screen.findByText(/You have 2 changes saved only on this phone/),
    ).toBeOnTheScreen();
  });
});

describe('a 401', () => {
  async function revokeSession({ server }: Awaited<ReturnType<typeof renderSettings>>) {
    server.state.accounts.userIdsByToken.clear();
    await getMe({ throwOnError: false });
    await screen.findByText(WELCOME_BUTTON);
  }

  it('returns to Welcome with an explanation', async () => {
    await revokeSession(await renderSettings());

    expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
  });

  it('clears the token', async () => {
    const app = await renderSettings();

    await revokeSession(app);

    expect(await app.adapters.tokenStore.load()).toBeNull();
  });

  it('deletes the cached data and keeps the queues', async () => {
    const app = await renderSettings();
    const queueKey = getUserStorageKey(app.user.id, 'queue');
    await AsyncStorage.setItem(queueKey, '[]');
    await app.waitUntilCached(app.user.email);

    await revokeSession(app);

    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([queueKey]));
  });

  it('is ignored when it answers an earlier token', async () => {
    const { adapters } = await renderSettings();

    await getMe({ headers: { Authorization: 'Bearer earlier-token' }, throwOnError: false });

    expect(await adapters.tokenStore.load()).not.toBeNull();
  });
});

describe('a cold start without a network', () => {
  it('opens the cached account', async () => {
    const app = await renderSettings();
    await app.waitUntilCached(app.user.email);
    app.setOnline(false);

    await app.restart();
    await openTab('Settings');

    expect(await screen.findByText(app.user.displayName)).toBeOnTheScreen();
  });
});
