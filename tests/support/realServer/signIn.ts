import { Agent } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';

import axios from 'axios';

// Jest loads its global setup without the path aliases.
import { startSignIn, verifySignIn, type SignInResult } from '../../../src/api/generated';
import { createClient } from '../../../src/api/generated/client';
import type { ServerUrls } from './testServer';

const EMAIL_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 100;

// Compiling a module can block the event loop past the server's keep-alive timeout, and the next
// request would then be sent on a closed socket.
export const httpAgent = new Agent({ keepAlive: false });

export interface Email {
  to: string;
  subject: string;
  text: string;
}

/** Returns a client for the generated SDK that shares no state with the app under test. */
export function createApiClient(apiUrl: string, token?: string) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return createClient({ baseURL: apiUrl, adapter: 'http', httpAgent, throwOnError: true, headers });
}

/** Returns the messages sent to `address`, newest first. */
export async function listEmails({ inboxUrl }: ServerUrls, address: string): Promise<Email[]> {
  const response = await axios.get<Email[]>(`${inboxUrl}/messages`, {
    params: { to: address },
    adapter: 'http',
    httpAgent,
  });
  return response.data;
}

/** Waits for a message to `address` whose subject or text matches `pattern`, and returns the match. */
export async function waitForEmail(
  server: ServerUrls,
  address: string,
  pattern: RegExp,
): Promise<RegExpExecArray> {
  const deadline = Date.now() + EMAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    for (const { subject, text } of await listEmails(server, address)) {
      const match = pattern.exec(`${subject}\n${text}`);
      if (match) return match;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`No email to ${address} matched ${pattern} within ${EMAIL_TIMEOUT_MS} ms.`);
}

/** For an address that has received no earlier code. */
export async function waitForSignInCode(server: ServerUrls, address: string): Promise<string> {
  const [, code] = await waitForEmail(server, address, /^(\d{6}) /);
  return code;
}

export async function signInThroughApi(server: ServerUrls, email: string): Promise<SignInResult> {
  const client = createApiClient(server.apiUrl);
  await startSignIn({ client, body: { email } });
  const code = await waitForSignInCode(server, email);
  const response = await verifySignIn({ client, body: { email, code } });
  return response.data;
}
