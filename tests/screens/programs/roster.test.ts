import { screen, waitFor } from '@testing-library/react-native';

import type { RosterStudent, RosterSummary } from '@/api/generated';
import { buildPage } from '@tests/support/factories/pages';
import {
  buildPrivateRosterStudent,
  buildRosterStudent,
  buildRosterSummary,
} from '@tests/support/factories/programs';
import { buildLeader } from '@tests/support/factories/users';
import { fillField, press } from '@tests/support/interactions';
import { createFakeServer, renderApp } from '@tests/support/renderApp';

const SUMMARY = {
  joinedCount: 6,
  averageCompleteness: 62,
  needsHelpCount: 2,
  teams: ['U17 Girls'],
  gradYears: [2028],
};

async function renderRoster(
  students: RosterStudent[] = [buildRosterStudent()],
  summary: Partial<RosterSummary> = SUMMARY,
) {
  const server = createFakeServer();
  server.stub('GET /roster', () => buildPage(students));
  server.stub('GET /roster/summary', () => buildRosterSummary(summary));
  const app = await renderApp({ user: buildLeader(), server });
  const expectRosterQuery = (expected: Record<string, string>) =>
    waitFor(() => expect(server.listRequests('GET /roster').at(-1)?.query).toMatchObject(expected));
  return { ...app, expectRosterQuery };
}

it('shows each student’s class, activity, tasks and completeness', async () => {
  await renderRoster();

  const name = 'Maya Torres, class of 2028, Active today, 9 of 24 tasks done, profile 62% complete';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('shows only the name of a private profile', async () => {
  await renderRoster([buildPrivateRosterStudent()]);

  expect(
    await screen.findByRole('button', { name: 'Noah Kimura, private profile' }),
  ).toBeOnTheScreen();
});

it('filters by a legend entry', async () => {
  const app = await renderRoster();

  await press('2 need help');

  await app.expectRosterQuery({ readiness: 'needsHelp' });
});

it('combines the team and inactivity filters', async () => {
  const app = await renderRoster();

  await press('Team');
  await press('U17 Girls');
  await press('Inactive 14+ days');

  await app.expectRosterQuery({ team: 'U17 Girls', inactive: 'true' });
});

it('reverses the order on a second press of a column heading', async () => {
  const app = await renderRoster();

  await press('Sort by profile');
  await press('Sort by profile');

  await app.expectRosterQuery({ sort: 'completeness', descending: 'true' });
});

it('searches on the server', async () => {
  const app = await renderRoster();

  await press('Search students');
  await fillField('Search by name', ' may ');

  await app.expectRosterQuery({ search: 'may' });
});

it('leads from an empty roster to the import', async () => {
  await renderRoster([], {});

  await press('Import a roster');

  expect(await screen.findByText('Choose a file')).toBeOnTheScreen();
});

it('says that invites are out while nobody has joined', async () => {
  await renderRoster([], { sentCount: 40 });

  expect(await screen.findByText('Your invites are out')).toBeOnTheScreen();
});

it('shares the export with a byte order mark', async () => {
  const app = await renderRoster();
  app.server.stub('GET /roster/export', () => 'Name\r\nZoë\r\n');

  await press('Roster options');
  await press('Export as CSV');

  await waitFor(() =>
    expect(app.adapters.fileSharing.shareTextFile).toHaveBeenCalledWith({
      fileName: 'roster.csv',
      mimeType: 'text/csv',
      text: expect.stringMatching(/^\uFEFF.*Zoë/s),
    }),
  );
});

it('requests no roster for a pending leader', async () => {
  const app = await renderApp({ user: buildLeader({ status: 'pending' }) });

  await screen.findByText('We’re verifying your account');

  expect(app.server.listRequests('GET /roster')).toEqual([]);
});
