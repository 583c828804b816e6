import type { Credentials } from '../../../src/adapters/tokenStore';

export const DEMO_ACCOUNT_NAMES = [
  'student',
  'creative',
  'parent',
  'recruiter',
  'pending-recruiter',
  'leader',
  'admin',
] as const;

export type DemoAccountName = (typeof DEMO_ACCOUNT_NAMES)[number];

export interface ServerUrls {
  apiUrl: string;
  inboxUrl: string;
}

export interface TestServer extends ServerUrls {
  /** One session per demo account, because sign-in emails are rate limited. */
  demoCredentials: Record<DemoAccountName, Credentials>;
}

/** Returns the server that the test run's global setup started. */
export function getTestServer(): TestServer {
  const json = process.env.TEST_SERVER;
  if (!json) throw new Error('TEST_SERVER is not set: the global setup has not run.');
  return JSON.parse(json);
}
