import type { Adapters } from '@/adapters';
import type { Me } from '@/api/generated';
import { FAKE_API_URL, FakeServer } from '@dev/fakeServer';

import { addDefaultStubs } from './defaultStubs';
import { mountApp, type TestApp } from './mountApp';

export function createFakeServer(): FakeServer {
  const server = new FakeServer();
  addDefaultStubs(server);
  return server;
}

interface RenderOptions {
  /** Omit to start signed out. */
  user?: Me;
  server?: FakeServer;
  adapters?: Partial<Adapters>;
}

/** Renders the whole app against the in-memory server. */
export async function renderApp({
  user,
  server = createFakeServer(),
  adapters,
}: RenderOptions = {}): Promise<TestApp & { server: FakeServer }> {
  const app = await mountApp({
    apiUrl: FAKE_API_URL,
    transport: server.axiosAdapter,
    credentials: user ? { token: server.addUser(user), userId: user.id } : null,
    adapters,
  });
  return { ...app, server };
}
