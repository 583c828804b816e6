import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import fc from 'fast-check';

import { httpClient, setAccessToken, setApiUrl } from '@/api/client';
import type { TaskResponse, TaskStatus } from '@/api/generated';
import { getCachedTasks, getTasksQueryOptions, sendTaskChange } from '@/services/tracker/taskCache';
import { applyTaskChanges, createTaskChange } from '@/services/tracker/taskChanges';
import { MAX_RETRY_DELAY_MS, TaskQueue, type TaskChange } from '@/services/tracker/taskQueue';
import { FAKE_API_URL, FakeServer } from '@dev/fakeServer';
import { buildTask } from '@tests/support/factories/tasks';
import { buildStudent } from '@tests/support/factories/users';

const SEED = 20270111;
const TASK_COUNT = 2;
const LATENCY_MS = 5_000;
const NETWORK_STATES = ['up', 'down', 'slow', 'losesResponses'] as const;

const user = buildStudent();
const { profileId } = user.students[0];

/** The app's queue and cache, behind a network that the test controls. */
class Device {
  network: (typeof NETWORK_STATES)[number] = 'up';
  private readonly queryClient = new QueryClient();
  private queue: TaskQueue;

  constructor(private readonly storageKey: string) {
    this.queue = this.createQueue();
  }

  async restart(): Promise<void> {
    this.stop();
    this.queue = this.createQueue();
    await this.queue.start();
  }

  stop(): void {
    this.queue.stop();
  }

  async fetchTasks(): Promise<void> {
    if (this.network === 'up') await this.queryClient.fetchQuery(getTasksQueryOptions(profileId));
  }

  listTasks(): TaskResponse[] {
    return applyTaskChanges(getCachedTasks(this.queryClient, profileId), this.queue.getChanges());
  }

  setStatus(taskIndex: number, status: TaskStatus): Promise<void> {
    return this.queue.enqueue(createTaskChange(this.listTasks()[taskIndex], status));
  }

  private createQueue(): TaskQueue {
    return new TaskQueue({
      storageKey: this.storageKey,
      sendChange: (change) => this.send(change),
    });
  }

  private async send(change: TaskChange): Promise<void> {
    const { network } = this;
    if (network === 'up') return sendTaskChange(this.queryClient, change);
    if (network === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
      return sendTaskChange(this.queryClient, change);
    }
    // The server applies the change, but its response never reaches this device's cache.
    if (network === 'losesResponses') await sendTaskChange(new QueryClient(), change);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  }
}

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  delayMs: fc.integer({ min: 1, max: 2 * LATENCY_MS }),
  action: fc.oneof(
    fc.record({
      type: fc.constant('setStatus'),
      taskIndex: fc.nat(TASK_COUNT - 1),
      status: fc.constantFrom('todo', 'done'),
    }),
    fc.record({ type: fc.constant('setNetwork'), network: fc.constantFrom(...NETWORK_STATES) }),
    fc.record({ type: fc.constantFrom('restart', 'fetchTasks') }),
  ),
});

async function setUpDevices() {
  await AsyncStorage.clear();
  const server = new FakeServer();
  server.state.tracker.tasks = Array.from({ length: TASK_COUNT }, () => buildTask({ profileId }));
  setApiUrl(FAKE_API_URL);
  setAccessToken(server.addUser(user));
  httpClient.defaults.adapter = server.axiosAdapter;

  const devices = [new Device('phone'), new Device('tablet')];
  for (const device of devices) {
    await device.restart();
    await device.fetchTasks();
  }
  return { serverTasks: server.state.tracker.tasks, devices };
}

async function syncAndStop(devices: Device[]): Promise<void> {
  for (const device of devices) device.network = 'up';
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS + LATENCY_MS);
  for (const device of devices) {
    await device.fetchTasks();
    device.stop();
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('two devices converge on the latest change after any sequence of events', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { serverTasks, devices } = await setUpDevices();
    const expectedTasks = serverTasks.map((task) => ({ ...task }));

    for (const { deviceIndex, delayMs, action } of steps) {
      await jest.advanceTimersByTimeAsync(delayMs);
      const device = devices[deviceIndex];
      if (action.type === 'setStatus') {
        const { taskIndex, status } = action;
        const changedAt = new Date().toISOString();
        const doneAt = status === 'done' ? changedAt : null;
        Object.assign(expectedTasks[taskIndex], { status, changedAt, doneAt });
        await device.setStatus(taskIndex, status);
      } else if (action.type === 'setNetwork') {
        device.network = action.network;
      } else {
        await device[action.type]();
      }
    }
    await syncAndStop(devices);

    expect(serverTasks).toEqual(expectedTasks);
    expect(devices.map((device) => device.listTasks())).toEqual([expectedTasks, expectedTasks]);
  });

  await fc.assert(property, { seed: SEED, numRuns: 300 });
});
