import type { FakeServer } from '@dev/fakeServer';

import { stubOutreachRoutes } from './factories/outreach';
import { stubProfileRoutes } from './factories/profiles';
import { stubProgramRoutes } from './factories/programs';

/** Gives an empty answer to the routes that the tabs call and the fake server does not implement. */
export function addDefaultStubs(server: FakeServer): void {
  stubProfileRoutes(server);
  stubProgramRoutes(server);
  stubOutreachRoutes(server);
  server.stub('GET /discover/count', () => ({ count: 0, isCapped: false }));
  server.stub('GET /saved-profiles/update-count', () => ({ count: 0 }));
  server.stub('GET /family-invitations', () => ({ items: [] }));
  server.stub('GET /inbox/summary', () => ({
    unreadMessageCount: 0,
    pendingRequestCount: 0,
    latest: null,
  }));
  server.stub('GET /threads', () => ({ items: [], nextCursor: null }));
  server.stub('GET /profiles/:id/contact-status', () => ({
    state: 'available',
    requestId: null,
    cooldownEndsAt: null,
  }));
}
