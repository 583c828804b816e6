import { screen, waitFor } from '@testing-library/react-native';

import type { ProfileCard, SavedSearchResponse, SavedState } from '@/api/generated';
import { buildProfileCard, buildSavedState } from '@tests/support/factories/discovery';
import { fillField, openTab, press, waitUntilGone } from '@tests/support/interactions';

import { renderRecruiterApp } from './renderRecruiterApp';

function buildSavedCard(saved: Partial<SavedState> = {}, fields: Partial<ProfileCard> = {}) {
  return buildProfileCard({ saved: buildSavedState(saved), ...fields });
}

async function openSaved(cards: ProfileCard[]) {
  const app = await renderRecruiterApp(cards);
  await openTab('Saved');
  return app;
}

describe('saved students', () => {
  it('leads from the empty list to Discover', async () => {
    await openSaved([]);

    await press('Find students');

    expect(await screen.findByLabelText('Search by name')).toBeOnTheScreen();
  });

  it('filters by status', async () => {
    await openSaved([
      buildSavedCard(),
      buildSavedCard({ status: 'offered' }, { displayName: 'Zoe Park' }),
    ]);
    await screen.findByRole('button', { name: 'Options for Maya Torres' });

    await press(/^Archived$/);

    expect(await screen.findByText('No one is marked Archived')).toBeOnTheScreen();
  });

  it('changes a status', async () => {
    const card = buildSavedCard();
    await openSaved([card]);

    await press('Status of Maya Torres: Watching');
    await press(/^Offered$/);

    await screen.findByRole('button', { name: 'Status of Maya Torres: Offered' });
    await waitFor(() => expect(card.saved?.status).toBe('offered'));
  });

  it('shows a new note on the card', async () => {
    await openSaved([buildSavedCard()]);

    await press('Add a note on Maya Torres');
    await fillField('Note', 'Quick feet');
    await press('Save note');

    await screen.findByText('Note saved.');
    expect(screen.getByText('Quick feet')).toBeOnTheScreen();
  });

  it('asks before removing a student who has a note', async () => {
    const card = buildSavedCard({ note: 'Quick feet' });
    await openSaved([card]);

    await press('Options for Maya Torres');
    await press('Remove from Saved');
    await screen.findByText('Remove Maya from Saved?');
    await press('Cancel');

    expect(card.saved?.note).toBe('Quick feet');
  });

  it('counts changed profiles on the tab until they are opened', async () => {
    await openSaved([buildSavedCard({ followed: true }, { hasUpdate: true })]);
    await screen.findByLabelText('Saved, 1 new');

    await press(/^Maya Torres · Updated/);
    await screen.findByText('The story of Maya Torres');
    await press('Back');

    await waitUntilGone('Updated');
    await waitFor(() => expect(screen.queryByLabelText('Saved, 1 new')).toBeNull());
  });
});

describe('saved searches', () => {
  const search: SavedSearchResponse = {
    id: '0b7c6a0e-52c4-4a59-9d55-0d6d6f1f7a11',
    title: 'Texas keepers',
    filters: { state: ['TX'], track: null },
    newMatches: { count: 3, isCapped: false },
  };

  async function openSavedSearch() {
    const { server } = await openSaved([]);
    let items = [search];
    server.stub('GET /saved-searches', () => ({ items, nextCursor: null }));
    server.stub('POST /saved-searches/:id/views', () => {
      items = [{ ...search, newMatches: { count: 0, isCapped: false } }];
    });
    server.stub('DELETE /saved-searches/:id', () => {
      items = [];
    });
    await press('Searches', 'tab');
    await press('Texas keepers · 3 new');
    await screen.findByText('No matches yet');
    return server;
  }

  it('runs with its stored filters', async () => {
    const server = await openSavedSearch();

    expect(server.listRequests('GET /discover').at(-1)?.query).toEqual({
      state: 'TX',
      sort: 'updated',
    });
  });

  it('clears its count of new matches once opened', async () => {
    await openSavedSearch();

    await press('Back');

    await waitUntilGone('3 new');
  });

  it('is deleted after a confirmation', async () => {
    await openSavedSearch();

    await press('Delete search');
    await press('Delete');

    expect(await screen.findByText('No saved searches yet')).toBeOnTheScreen();
  });
});
