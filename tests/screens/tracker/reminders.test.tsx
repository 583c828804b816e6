import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { setAccessToken } from '@/api/client';
import { registerDigestFetch } from '@/services/tracker/digests';
import { createFakePush } from '@dev/fakePush';
import type { FakeServer } from '@dev/fakeServer';
import { buildStudent } from '@tests/support/factories/users';
import { openTab, press, waitUntilGone } from '@tests/support/interactions';
import { createFakeServer } from '@tests/support/renderApp';

import { renderWithTasks } from './support';

const PROMPT = 'Want a nudge on this phone?';
const CLAIM_ROUTE = 'POST /me/digest/claim';
const DIGEST = { title: '1 task is waiting for you', body: 'A good place to start: “Cut a reel”.' };

function addPendingDigest(server: FakeServer): void {
  const pendingDigests = [DIGEST];
  server.stub(CLAIM_ROUTE, () => ({ digest: pendingDigests.pop() ?? null }));
}

async function renderWithPush(
  pushOptions: Parameters<typeof createFakePush>[0],
  options: Parameters<typeof renderWithTasks>[0] = {},
) {
  const pushGateway = createFakePush(pushOptions);
  const server = options.server ?? createFakeServer();
  server.stub('PUT /me/device', () => undefined);
  const app = await renderWithTasks({ ...options, server, adapters: { pushGateway } });
  await screen.findByText('Up next');
  return { ...app, pushGateway };
}

describe('permission', () => {
  test('is offered after the first completed task, not at launch', async () => {
    const { pushGateway } = await renderWithPush({});
    expect(screen.queryByText(PROMPT)).toBeNull();

    await press('Cut a reel', 'checkbox');

    expect(await screen.findByText(PROMPT)).toBeOnTheScreen();
    expect(pushGateway.permissionRequestCount).toBe(0);
  });

  test('registers the device when it is granted', async () => {
    const { server } = await renderWithPush({}, { tasks: [{ status: 'done' }] });

    await press('Remind me');

    await waitFor(() =>
      expect(server.listRequests('PUT /me/device')).toMatchObject([
        { body: { token: 'fake-push-token' } },
      ]),
    );
  });

  test('leaves the digest to email when it is denied', async () => {
    const { server } = await renderWithPush({ willGrant: false }, { tasks: [{ status: 'done' }] });

    await press('Remind me');

    expect(await screen.findByText(/so we’ll email you/)).toBeOnTheScreen();
    expect(server.listRequests(CLAIM_ROUTE)).toEqual([]);
  });

  test('is not offered again after "Not now"', async () => {
    const app = await renderWithPush({}, { tasks: [{ status: 'done' }, { title: 'Cut a reel' }] });
    await press('Not now');
    await waitUntilGone(PROMPT);

    await app.restart();
    await press('Cut a reel', 'checkbox');

    await screen.findByText('All caught up');
    expect(screen.queryByText(PROMPT)).toBeNull();
  });

  test('is not offered with reminders off', async () => {
    const user = buildStudent();
    user.notificationSettings.remindersEnabled = false;
    await renderWithPush({}, { user, tasks: [{ title: 'Cut a reel' }] });

    await press('Cut a reel', 'checkbox');

    await screen.findByText('All caught up');
    expect(screen.queryByText(PROMPT)).toBeNull();
  });
});

describe('digest', () => {
  test('is shown at launch', async () => {
    const server = createFakeServer();
    addPendingDigest(server);

    const { pushGateway } = await renderWithPush({ isGranted: true }, { server });

    await waitFor(() => expect(pushGateway.sentDigests).toEqual([DIGEST]));
  });

  test('is shown on return to the foreground', async () => {
    const { server, pushGateway } = await renderWithPush({ isGranted: true });
    await waitFor(() => expect(server.listRequests(CLAIM_ROUTE)).toHaveLength(1));
    act(() => focusManager.setFocused(false));
    addPendingDigest(server);

    act(() => focusManager.setFocused(true));

    await waitFor(() => expect(pushGateway.sentDigests).toEqual([DIGEST]));
  });

  test('is shown by a background fetch with the stored token', async () => {
    const { server, adapters, pushGateway } = await renderWithPush({ isGranted: true });
    const credentials = await adapters.tokenStore.load();
    screen.unmount();
    setAccessToken(null);
    addPendingDigest(server);
    registerDigestFetch(adapters);

    await pushGateway.runBackgroundFetch();

    expect(pushGateway.sentDigests).toEqual([DIGEST]);
    expect(server.listRequests(CLAIM_ROUTE).at(-1)?.token).toBe(credentials?.token);
  });

  test('opens the tracker when its tap launches the app', async () => {
    const pushGateway = createFakePush({ isLaunchedByPress: true });

    await renderWithTasks({ adapters: { pushGateway } });

    expect(await screen.findByRole('heading', { name: 'Tracker' })).toBeOnTheScreen();
  });

  test('switches from Applications to Tasks when it is tapped', async () => {
    const { pushGateway } = await renderWithPush({ isGranted: true });
    await openTab('Tracker');
    await press('Applications', 'tab');

    act(() => pushGateway.pressNotification());

    expect(await screen.findByRole('tab', { name: 'Tasks', selected: true })).toBeOnTheScreen();
  });

  test('opens the tracker when it is tapped', async () => {
    const { pushGateway } = await renderWithPush({ isGranted: true });

    act(() => pushGateway.pressNotification());

    expect(await screen.findByRole('heading', { name: 'Tracker' })).toBeOnTheScreen();
  });
});
