import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { httpClient, setApiUrl } from '@/api/client';
import { getMe } from '@/api/generated';
import { monitorConnectivity, PROBE_INTERVAL_MS } from '@/services/connectivity';
import { FAKE_API_URL, FakeServer } from '@dev/fakeServer';
import { setNetworkConnected } from '@tests/support/mocks/netInfo';

let server: FakeServer;
let stopMonitoring: () => void;

function dropConnection(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

async function sendRequest() {
  await getMe({ throwOnError: false });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeServer();
  setApiUrl(FAKE_API_URL);
  httpClient.defaults.adapter = server.axiosAdapter;
  stopMonitoring = monitorConnectivity();
});

afterEach(() => {
  stopMonitoring();
  jest.useRealTimers();
});

it('is offline while the device has no network', () => {
  setNetworkConnected(false);

  expect(onlineManager.isOnline()).toBe(false);
});

it('is offline while the server is unreachable', async () => {
  server.stub('GET /:path', dropConnection);

  await sendRequest();

  expect(onlineManager.isOnline()).toBe(false);
});

it('is online again once the server answers a probe', async () => {
  server.stub('GET /:path', dropConnection);
  await sendRequest();

  server.removeStub('GET /:path');
  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);

  expect(onlineManager.isOnline()).toBe(true);
});

it('stays online when one request times out and the server is healthy', async () => {
  server.stubTimeout('GET /me');

  await sendRequest();

  expect(onlineManager.isOnline()).toBe(true);
});

it('sends no probe after an error response', async () => {
  server.stubError('GET /me', 500, 'internal_error');

  await sendRequest();

  expect(server.listRequests('GET /health')).toHaveLength(0);
});
