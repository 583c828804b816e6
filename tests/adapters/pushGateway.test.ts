import notifee, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';

import { pushGateway } from '@/adapters/device/pushGateway';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

// The adapter subscribes while it is imported, and each test clears the recorded calls.
const [[emitForegroundEvent]] = jest.mocked(notifee.onForegroundEvent).mock.calls;
const [[emitBackgroundEvent]] = jest.mocked(notifee.onBackgroundEvent).mock.calls;

const PRESS_EVENT = { type: EventType.PRESS, detail: {} };

describe('permission', () => {
  it.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ] as const)('maps %s to %s', async (statusName, expected) => {
    const settings = { authorizationStatus: AuthorizationStatus[statusName] };
    jest
      .mocked(notifee.getNotificationSettings)
      .mockResolvedValue(settings as NotificationSettings);

    expect(await pushGateway.hasPermission()).toBe(expected);
  });
});

it('returns the same token on every registration', async () => {
  const firstToken = await pushGateway.register();

  expect(await pushGateway.register()).toBe(firstToken);
});

it('shows a digest on the channel that it registered', async () => {
  await pushGateway.register();

  await pushGateway.schedule({ title: 'This week', body: '2 tasks are due.' });

  const [[channel]] = jest.mocked(notifee.createChannel).mock.calls;
  const [[notification]] = jest.mocked(notifee.displayNotification).mock.calls;
  expect(notification).toMatchObject({ title: 'This week', android: { channelId: channel.id } });
});

describe('press listener', () => {
  const listener = jest.fn();
  let removeListener: () => void;

  beforeEach(() => {
    // Consumes the launch notification that Notifee's mock reports.
    pushGateway.addPressListener(jest.fn())();
    removeListener = pushGateway.addPressListener(listener);
  });
  afterEach(() => removeListener());

  it('is called for a press in the foreground', () => {
    emitForegroundEvent(PRESS_EVENT);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is not called for a dismissal', () => {
    emitForegroundEvent({ type: EventType.DISMISSED, detail: {} });

    expect(listener).not.toHaveBeenCalled();
  });

  it('is called once for a press that preceded it', async () => {
    removeListener();
    await emitBackgroundEvent(PRESS_EVENT);

    pushGateway.addPressListener(listener)();
    pushGateway.addPressListener(listener)();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('background task', () => {
  function runBackgroundTask(handler: () => Promise<void>) {
    pushGateway.setBackgroundHandler(handler);
    const [[, executeTask]] = jest.mocked(defineTask).mock.calls;
    return executeTask({} as TaskManagerTaskBody);
  }

  it('is registered under the name that it was defined with', async () => {
    pushGateway.setBackgroundHandler(jest.fn());

    await pushGateway.register();

    const [[taskName]] = jest.mocked(defineTask).mock.calls;
    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, expect.anything());
  });

  it('succeeds when the handler resolves', async () => {
    expect(await runBackgroundTask(async () => undefined)).toBe(BackgroundTaskResult.Success);
  });

  it('fails when the handler rejects', async () => {
    const result = await runBackgroundTask(() => Promise.reject(new Error('Network Error')));

    expect(result).toBe(BackgroundTaskResult.Failed);
  });
});
