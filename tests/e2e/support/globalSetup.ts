import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { startTestServer } from '@tests/support/realServer/startTestServer';

/** Exports the preview and serves it, unless PREVIEW_URL names one that is already running. */
async function startPreview(): Promise<() => Promise<void>> {
  if (process.env.PREVIEW_URL) return async () => undefined;

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'marquee-preview-'));
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory],
    { cwd: 'dev', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );

  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return async () => {
    server.close();
    await rm(outputDirectory, { recursive: true });
  };
}

export default async function setUpServers(): Promise<() => Promise<unknown>> {
  const stopFunctions = await Promise.all([startTestServer(), startPreview()]);
  return () => Promise.all(stopFunctions.map((stop) => stop()));
}
