import { onlineManager } from '@tanstack/react-query';
import { AxiosError, type AxiosResponse } from 'axios';

import { MAX_RETRY_DELAY_MS, TaskQueue, type TaskChange } from '@/services/tracker/taskQueue';

const sendChange = jest.fn<Promise<void>, [TaskChange]>();
const startedQueues: TaskQueue[] = [];

function buildChange(taskId: string, status: TaskChange['status'] = 'done'): TaskChange {
  return { profileId: 'profile', taskId, status, changedAt: new Date().toISOString() };
}

function buildHttpError(status?: number): AxiosError {
  const response = status ? ({ status } as AxiosResponse) : undefined;
  return new AxiosError('Request failed.', undefined, undefined, undefined, response);
}

async function startQueue(): Promise<TaskQueue> {
  const queue = new TaskQueue({ storageKey: 'taskQueue', sendChange });
  startedQueues.push(queue);
  await queue.start();
  return queue;
}

function listSentChanges(): string[] {
  return sendChange.mock.calls.map(([{ taskId, status }]) => `${taskId} ${status}`);
}

async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  sendChange.mockReset().mockResolvedValue();
});

afterEach(() => {
  startedQueues.splice(0).forEach((queue) => queue.stop());
  jest.useRealTimers();
});

test('replays offline changes in order on reconnection', async () => {
  onlineManager.setOnline(false);
  const queue = await startQueue();
  await queue.enqueue(buildChange('b'));
  await queue.enqueue(buildChange('a'));
  expect(sendChange).not.toHaveBeenCalled();

  onlineManager.setOnline(true);
  await flushPromises();

  expect(listSentChanges()).toEqual(['b done', 'a done']);
});

test('sends one change at a time', async () => {
  sendChange.mockReturnValue(new Promise(() => undefined));
  const queue = await startQueue();

  await queue.enqueue(buildChange('a'));
  await queue.enqueue(buildChange('b'));
  await flushPromises();

  expect(listSentChanges()).toEqual(['a done']);
});

test('keeps only the latest change of a task', async () => {
  onlineManager.setOnline(false);
  const queue = await startQueue();

  await queue.enqueue(buildChange('a', 'done'));
  await queue.enqueue(buildChange('a', 'todo'));

  expect(queue.getChanges()).toEqual([buildChange('a', 'todo')]);
});

test('sends a change that replaced one in flight', async () => {
  sendChange.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 100)));
  const queue = await startQueue();
  await queue.enqueue(buildChange('a', 'done'));

  await queue.enqueue(buildChange('a', 'todo'));
  await jest.advanceTimersByTimeAsync(100);

  expect(listSentChanges()).toEqual(['a done', 'a todo']);
});

test('restores its changes after a restart', async () => {
  onlineManager.setOnline(false);
  const queue = await startQueue();
  await queue.enqueue(buildChange('a'));
  queue.stop();

  expect((await startQueue()).getChanges()).toEqual([buildChange('a')]);
});

test.each([undefined, 401, 429, 500, 503])(
  'retries after a failure with status %s',
  async (status) => {
    sendChange.mockRejectedValueOnce(buildHttpError(status));
    const queue = await startQueue();

    await queue.enqueue(buildChange('a'));
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(listSentChanges()).toEqual(['a done', 'a done']);
  },
);

test.each([403, 404, 422])('reports and drops a change refused with status %s', async (status) => {
  sendChange.mockRejectedValueOnce(buildHttpError(status));
  const onRejected = jest.fn();
  const queue = await startQueue();
  queue.subscribeToRejections(onRejected);

  await queue.enqueue(buildChange('a'));
  await flushPromises();

  expect(onRejected).toHaveBeenCalledWith(buildChange('a'));
  expect(queue.getChanges()).toEqual([]);
});

test('sends nothing after it is stopped', async () => {
  sendChange.mockRejectedValue(buildHttpError(401));
  const queue = await startQueue();
  await queue.enqueue(buildChange('a'));

  queue.stop();
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(sendChange).toHaveBeenCalledTimes(1);
});
