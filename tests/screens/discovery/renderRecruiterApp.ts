import type { ProfileCard } from '@/api/generated';
import { zSavedProfileChange } from '@/api/generated/zod.gen';
import { FakeApiError, type FakeServer } from '@dev/fakeServer';
import { buildSavedState } from '@tests/support/factories/discovery';
import { buildProfileView } from '@tests/support/factories/profiles';
import { buildRecruiter } from '@tests/support/factories/users';
import { createFakeServer, renderApp } from '@tests/support/renderApp';

/** Returns a server whose search results are `cards`, with stubs that save and visit them. */
export function createRecruiterServer(cards: ProfileCard[]): FakeServer {
  const server = createFakeServer();
  server.state.discovery.cards = cards;

  function getCard(id: string): ProfileCard {
    const card = server.state.discovery.cards.find((candidate) => candidate.id === id);
    if (!card) throw new FakeApiError(404, 'not_found');
    return card;
  }

  server.stub('GET /discover/count', () => ({ count: cards.length, isCapped: false }));
  server.stub('GET /profiles/:id/card', ({ params }) => getCard(params.id));
  server.stub('GET /profiles/:id/view', ({ params }) => {
    const { id, displayName } = getCard(params.id);
    return buildProfileView({ id, displayName, bio: `The story of ${displayName}` });
  });
  server.stub('POST /profiles/:id/visits', ({ params }) => {
    Object.assign(getCard(params.id), { isViewed: true, hasUpdate: false });
  });
  server.stub('GET /saved-profiles', ({ query }) => ({
    items: cards.filter(({ saved }) => saved && (!query.status || saved.status === query.status)),
    nextCursor: null,
  }));
  server.stub('GET /saved-profiles/update-count', () => ({
    count: cards.filter(({ hasUpdate }) => hasUpdate).length,
  }));
  server.stub('PUT /saved-profiles/:id', ({ params, body }) => {
    const card = getCard(params.id);
    card.saved = Object.assign(buildSavedState(), card.saved, zSavedProfileChange.parse(body));
    return card;
  });
  server.stub('DELETE /saved-profiles/:id', ({ params }) => {
    getCard(params.id).saved = null;
  });
  return server;
}

export function renderRecruiterApp(cards: ProfileCard[], server = createRecruiterServer(cards)) {
  return renderApp({ user: buildRecruiter(), server });
}
