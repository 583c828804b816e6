import { randomUUID } from 'node:crypto';

import { focusManager, onlineManager } from '@tanstack/react-query';

import { setAccessToken, setApiUrl } from '@/api/client';
import {
  CLOSE_UNAUTHORIZED,
  IDLE_TIMEOUT_MS,
  LiveUpdates,
  POLL_INTERVAL_MS,
} from '@/services/messaging/liveUpdates';
import { createFakeSockets } from '@tests/support/fakeSockets';

let stopService: () => void;

function startService() {
  const fakeSockets = createFakeSockets();
  const service = new LiveUpdates(fakeSockets.createSocket);
  const handler = jest.fn();
  service.subscribe('message', handler);
  stopService = service.start();
  return { ...fakeSockets, service, handler };
}

function startReadyService() {
  const context = startService();
  context.getLatestSocket().completeHandshake();
  context.handler.mockClear();
  return context;
}

/** Closes the current socket and returns the time until the service opens the next one. */
function measureReconnectDelay({ sockets, getLatestSocket }: ReturnType<typeof startService>) {
  const [socketCount, closedAt] = [sockets.length, Date.now()];
  getLatestSocket().emitClose();
  while (sockets.length === socketCount) jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  focusManager.setFocused(true);
  setApiUrl('https://api.marquee.test');
  setAccessToken('secret');
});

afterEach(() => {
  stopService();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('the token goes in the first frame and not in the URL', () => {
  const socket = startReadyService().getLatestSocket();

  expect(socket.url).toBe('wss://api.marquee.test/events');
  expect(socket.send.mock.calls).toEqual([['{"token":"secret"}']]);
});

test('a handler receives only its own kind of event', () => {
  const { getLatestSocket, handler } = startReadyService();
  const resourceId = randomUUID();

  getLatestSocket().emitFrame({ kind: 'comment', resourceId: randomUUID() });
  getLatestSocket().emitFrame({ kind: 'message', resourceId });

  expect(handler.mock.calls).toEqual([[resourceId]]);
});

test.each(['ready', 'resync'] as const)('a %s frame requests a refetch', (kind) => {
  const { getLatestSocket, handler } = startService();

  getLatestSocket().emitFrame({ kind });

  expect(handler.mock.calls).toEqual([[null]]);
});

test('a frame of an unknown kind is ignored', () => {
  const { getLatestSocket, handler } = startReadyService();

  getLatestSocket().onmessage?.({ data: '{"kind":"added_later"}' });

  expect(handler).not.toHaveBeenCalled();
});

test('the reconnect delay doubles up to 30 seconds', () => {
  const context = startService();

  const delays = Array.from({ length: 7 }, () => measureReconnectDelay(context));

  expect(delays).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

test('a ready socket resets the reconnect delay', () => {
  const context = startService();
  measureReconnectDelay(context);

  context.getLatestSocket().completeHandshake();

  expect(measureReconnectDelay(context)).toBe(1_000);
});

test('subscribers are polled while the socket is unavailable', () => {
  const { getLatestSocket, handler } = startReadyService();

  getLatestSocket().emitClose();
  jest.advanceTimersByTime(2 * POLL_INTERVAL_MS);

  expect(handler.mock.calls).toEqual([[null], [null]]);
});

test('a ready socket stops the polling', () => {
  const { handler } = startReadyService();

  jest.advanceTimersByTime(2 * POLL_INTERVAL_MS);

  expect(handler).not.toHaveBeenCalled();
});

test('a socket without frames is replaced after the idle timeout', () => {
  const { sockets } = startReadyService();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS + 1_000);

  expect(sockets).toHaveLength(2);
});

test('a heartbeat restarts the idle timeout', () => {
  const socket = startReadyService().getLatestSocket();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  socket.emitFrame({ kind: 'heartbeat' });
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  expect(socket.close).not.toHaveBeenCalled();
});

test('the background closes the socket and leaves no timer', () => {
  const socket = startReadyService().getLatestSocket();

  focusManager.setFocused(false);

  expect(socket.close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

test('a returning network reconnects without delay', () => {
  const { sockets } = startReadyService();
  onlineManager.setOnline(false);

  onlineManager.setOnline(true);

  expect(sockets).toHaveLength(2);
});

test('a refused token has the account refetched', () => {
  const { getLatestSocket, service } = startReadyService();
  const accountHandler = jest.fn();
  service.subscribe('account', accountHandler);

  getLatestSocket().emitClose(CLOSE_UNAUTHORIZED);

  expect(accountHandler).toHaveBeenCalledWith(null);
});
