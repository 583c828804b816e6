import { getAdapter } from 'axios';
import NodeWebSocket from 'ws';

import type { Adapters } from '@/adapters';

import { mountApp, type TestApp } from './mountApp';
import type { Account } from './realServer/accounts';
import { httpAgent } from './realServer/signIn';
import { getTestServer } from './realServer/testServer';

interface RenderOptions {
  /** Omit to start signed out. */
  account?: Account;
  adapters?: Partial<Adapters>;
}

/** Renders the whole app against the real server. */
export function renderRealApp({ account, adapters }: RenderOptions = {}): Promise<TestApp> {
  return mountApp({
    apiUrl: getTestServer().apiUrl,
    transport: (config) => getAdapter('http')({ ...config, httpAgent }),
    credentials: account?.credentials ?? null,
    adapters: {
      createSocket: (url) => new NodeWebSocket(url) as unknown as WebSocket,
      ...adapters,
    },
  });
}
