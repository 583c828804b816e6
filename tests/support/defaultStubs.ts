import type { FakeServer } from '@dev/fakeServer';

/** Gives an empty answer to the routes that the tabs call and the fake server does not implement. */
export function addDefaultStubs(server: FakeServer): void {
  server.stub('GET /family-invitations', () => []);
}
