import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeServer } from '@dev/fakeServer';
import { buildProfileCard } from '@tests/support/factories/discovery';
import { buildRecruiter } from '@tests/support/factories/users';
import { fillField, openTab, press, selectOption } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

import { createRecruiterServer, renderRecruiterApp } from './renderRecruiterApp';

async function expectLastSearch(server: FakeServer, expectedQuery: Record<string, string>) {
  await waitFor(() =>
    expect(server.listRequests('GET /discover').at(-1)?.query).toEqual(expectedQuery),
  );
}

it('sends no search for a pending recruiter', async () => {
  const { server } = await renderApp({ user: buildRecruiter({ status: 'pending' }) });

  await screen.findByText('We’re verifying your account');

  expect(server.listRequests('GET /discover')).toEqual([]);
});

it('shows the class, GPA and first featured stat on a card', async () => {
  await renderRecruiterApp([buildProfileCard({ gpa: 4.5, gpaScale: 5 })]);

  const name = 'Maya Torres · Midfielder · Austin, TX · Class 2028 · GPA / 5 4.50 · Assists 14';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('shows a capped count as 1,000+', async () => {
  const server = createRecruiterServer([]);
  server.stub('GET /discover/count', () => ({ count: 1000, isCapped: true }));

  await renderRecruiterApp([], server);

  expect(await screen.findByText('1,000+ students ·')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const cards = Array.from({ length: 21 }, (_, index) =>
    buildProfileCard({ displayName: `Student ${index}` }),
  );

  await renderRecruiterApp(cards);

  expect(await screen.findByText('Student 20')).toBeOnTheScreen();
});

it('searches with the filters chosen in the sheet', async () => {
  const { server } = await renderRecruiterApp([buildProfileCard()]);

  await press('Filters');
  await selectOption('Sport or discipline', 'Soccer');
  await selectOption('Position or focus', 'Goalkeeper');
  await press('Women’s');
  await selectOption('From class', String(new Date().getFullYear()));
  await press('3.5+');
  await selectOption('Region', 'Midwest');
  await selectOption('States', 'Texas');
  await press('Has video', 'switch');
  await press('Show 1 student');

  await expectLastSearch(server, {
    discipline: 'soccer',
    positionOrFocus: 'Goalkeeper',
    teamCategory: 'womens',
    minGradYear: String(new Date().getFullYear()),
    minGpa: '3.5',
    region: 'midwest',
    state: 'TX',
    hasVideo: 'true',
    sort: 'updated',
  });
});

it('discards the draft when the filter sheet is closed', async () => {
  await renderRecruiterApp([buildProfileCard()]);

  await press('Filters');
  await press('3.5+');
  await press('Close');

  expect(screen.queryByRole('button', { name: 'Remove GPA 3.5+' })).toBeNull();
});

it('removes one filter with its chip', async () => {
  const { server } = await renderRecruiterApp([buildProfileCard()]);
  await press('Athletes');
  await press('Has video');

  await press('Remove Athletes');

  await expectLastSearch(server, { hasVideo: 'true', sort: 'updated' });
});

it('sorts by GPA', async () => {
  const { server } = await renderRecruiterApp([buildProfileCard()]);

  await press('Sort: Recently updated');
  await press('Highest GPA');

  await expectLastSearch(server, { sort: 'gpa' });
});

it('asks for more letters instead of searching for a short name', async () => {
  const { server } = await renderRecruiterApp([buildProfileCard()]);

  await fillField('Search by name', 'ma');

  expect(await screen.findByText('Type at least 3 letters.')).toBeOnTheScreen();
  await expectLastSearch(server, { sort: 'updated' });
});

it('saves a student with one tap', async () => {
  const card = buildProfileCard();
  await renderRecruiterApp([card]);

  await press('Save Maya Torres');

  await screen.findByRole('button', { name: 'Remove Maya Torres from Saved' });
  await waitFor(() => expect(card.saved).not.toBeNull());
});

it('restores the bookmark when saving fails', async () => {
  const { server } = await renderRecruiterApp([buildProfileCard()]);
  server.stubError('PUT /saved-profiles/:id', 500, 'internal_error');

  await press('Save Maya Torres');

  await screen.findByRole('alert');
  expect(await screen.findByRole('button', { name: 'Save Maya Torres' })).toBeOnTheScreen();
});

it('saves the current filters as a named search', async () => {
  const { server } = await renderRecruiterApp([buildProfileCard()]);
  server.stub('POST /saved-searches', ({ body }) => body);
  await press('Has video');

  await press('Save search');
  await fillField('Name', 'With film');
  await press('Save');

  await screen.findByText(/^Search saved/);
  expect(server.listRequests('POST /saved-searches')[0].body).toMatchObject({
    title: 'With film',
    filters: { hasVideo: true },
  });
});

it('retries a failed search', async () => {
  const server = createRecruiterServer([buildProfileCard()]);
  server.stubError('GET /discover', 500, 'internal_error');
  await renderRecruiterApp([], server);
  await screen.findByText('That didn’t load');

  server.removeStub('GET /discover');
  await press('Retry');

  expect(await screen.findByText('Maya Torres')).toBeOnTheScreen();
});

it('says that a new search needs a connection', async () => {
  const app = await renderRecruiterApp([buildProfileCard()]);
  await screen.findByText('Maya Torres');

  app.setOnline(false);
  await press('Has video');

  expect(await screen.findByText(/^Search needs a connection/)).toBeOnTheScreen();
});

describe('a profile that was hidden without an event', () => {
  async function hideListedProfile() {
    const { server } = await renderRecruiterApp([buildProfileCard()]);
    await screen.findByText('Maya Torres');
    server.state.discovery.cards = [];
  }

  it('leaves the results when the tab regains focus', async () => {
    await hideListedProfile();

    await openTab('Inbox');
    await openTab('Discover');

    expect(await screen.findByText('No students yet')).toBeOnTheScreen();
  });

  it('leaves the results when the app returns to the foreground', async () => {
    await hideListedProfile();

    act(() => focusManager.setFocused(false));
    act(() => focusManager.setFocused(true));

    expect(await screen.findByText('No students yet')).toBeOnTheScreen();
  });
});
