import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { signInThroughApi } from './signIn';
import { DEMO_ACCOUNT_NAMES, type ServerUrls } from './testServer';

const LOG_FILE = 'test-server.log';

async function readServerUrls(output: Readable): Promise<ServerUrls> {
  for await (const line of createInterface(output)) {
    if (line.startsWith('{"apiUrl"')) return JSON.parse(line);
  }
  throw new Error(`The test server exited before it printed its URLs. See ${LOG_FILE}.`);
}

async function signInDemoAccounts(urls: ServerUrls) {
  const entries = await Promise.all(
    DEMO_ACCOUNT_NAMES.map(async (name) => {
      const { token, user } = await signInThroughApi(urls, `${name}@example.com`);
      return [name, { token, userId: user.id }] as const;
    }),
  );
  return Object.fromEntries(entries);
}

/**
 * Starts the real server on a temporary database and describes it in TEST_SERVER, which the test
 * workers inherit. An existing TEST_SERVER is reused. Returns the function that stops the server.
 */
export async function startTestServer(): Promise<() => Promise<void>> {
  if (process.env.TEST_SERVER) return async () => undefined;

  const child = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev', 'disposable']);
  child.stderr.pipe(createWriteStream(LOG_FILE, { flags: 'a' }));
  const exit = once(child, 'exit');
  const urls = await readServerUrls(child.stdout);
  const demoCredentials = await signInDemoAccounts(urls);
  process.env.TEST_SERVER = JSON.stringify({ ...urls, demoCredentials });

  return async () => {
    child.stdin.end();
    await exit;
  };
}
