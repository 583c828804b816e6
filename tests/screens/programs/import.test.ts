import { screen, waitFor } from '@testing-library/react-native';

import type { ErrorCode, ImportRow } from '@/api/generated';
import { FakeApiError } from '@dev/fakeServer/http';
import { buildImportResult, buildImportRow } from '@tests/support/factories/programs';
import { buildLeader } from '@tests/support/factories/users';
import { fillField, openTab, press, selectOption } from '@tests/support/interactions';
import { createFakeServer, renderApp } from '@tests/support/renderApp';

const IMPORT_ROUTE = 'POST /roster/import';
const BAD_EMAIL_ROW = buildImportRow({
  rowNumber: 7,
  name: 'Sam Ortiz',
  email: 'sam@',
  errors: [{ field: 'email', code: 'invalid', value: 'sam@' }],
});

async function chooseFile(rows: ImportRow[], server = createFakeServer()) {
  server.state.programs.importRows = rows;
  const app = await renderApp({ user: buildLeader(), server });
  app.adapters.filePicker.setNextFile('roster.csv', 'text/csv', 'Name');
  await openTab('Import');
  await press('Choose a file');
  return { ...app, getLastUpload: () => server.listRequests(IMPORT_ROUTE).at(-1)?.body };
}

function chooseRefusedFile(code: ErrorCode, fields?: Record<string, string>) {
  const server = createFakeServer();
  server.stub(IMPORT_ROUTE, () => new FakeApiError(422, code, { fields }).response);
  return chooseFile([], server);
}

it('previews a file as a dry run', async () => {
  const app = await chooseFile([buildImportRow()]);

  await screen.findByText('Send 1 invite');

  expect(app.getLastUpload()).toMatchObject({ dryRun: 'true' });
});

it('spells out the recipient and the birth date', async () => {
  await chooseFile([buildImportRow({ recipient: 'parent', parentEmail: 'pat@example.com' })]);

  expect(
    await screen.findByText(/pat@example.com \(parent\).*Born Feb 1, 2011/s),
  ).toBeOnTheScreen();
});

it('offers the skipped rows again after sending', async () => {
  await chooseFile([buildImportRow(), BAD_EMAIL_ROW]);

  await press('Send 1 invite');
  await press('Fix 1 skipped row');

  expect(await screen.findByText('No new invites to send')).toBeOnTheScreen();
  expect(screen.getByText('Row 7 · Sam Ortiz')).toBeOnTheScreen();
});

it('sends a corrected row with the file', async () => {
  const app = await chooseFile([BAD_EMAIL_ROW]);
  await press(/Row 7/);
  app.server.state.programs.importRows = [buildImportRow({ rowNumber: 7 })];

  await fillField('Student email', 'Sam@Example.com');
  await press('Save row');
  await press('Send 1 invite');

  await screen.findByText('1 invite on the way');
  const uploads = app.server.listRequests(IMPORT_ROUTE).map(({ body }) => body);
  expect(uploads).toContainEqual(
    expect.objectContaining({
      dryRun: 'false',
      editedRows: expect.stringMatching(/"email":"sam@example.com".*"index":0/),
    }),
  );
});

it('refuses a malformed email in the row form without a request', async () => {
  const app = await chooseFile([BAD_EMAIL_ROW]);
  await press(/Row 7/);

  await press('Save row');

  await screen.findByText('That doesn’t look like an email address.');
  expect(app.server.listRequests(IMPORT_ROUTE)).toHaveLength(1);
});

it('keeps the row form open when the server still finds an error', async () => {
  const app = await chooseFile([BAD_EMAIL_ROW]);
  await press(/Row 7/);
  app.server.state.programs.importRows = [
    {
      ...BAD_EMAIL_ROW,
      duplicateRowNumber: 3,
      errors: [{ field: 'email', code: 'duplicate', value: '' }],
    },
  ];

  await fillField('Student email', 'lee@example.com');
  await press('Save row');

  expect(await screen.findByText('Same email as row 3.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('lee@example.com')).toBeOnTheScreen();
});

it('lets the leader reverse an ambiguous date order', async () => {
  const server = createFakeServer();
  server.stub(IMPORT_ROUTE, () => buildImportResult({ isDateOrderAmbiguous: true }));
  const app = await chooseFile([], server);

  await press('Switch');

  await waitFor(() => expect(app.getLastUpload()).toMatchObject({ dateOrder: 'dayFirst' }));
});

it('retries with a default for a missing discipline column', async () => {
  const app = await chooseRefusedFile('roster_columns_missing', {
    discipline: 'roster_columns_missing',
  });

  await press('Choose for everyone');
  await selectOption('Sport or art', 'Soccer');
  await press('Apply');

  await waitFor(() => expect(app.getLastUpload()).toMatchObject({ defaultDiscipline: 'soccer' }));
});

it.each([
  ['roster_file_is_workbook', undefined, /workbook.*pick CSV/],
  ['roster_too_many_rows', undefined, /more than 2,000 students. Split it/],
  ['roster_columns_missing', { email: 'roster_columns_missing' }, /no email column.*template/],
  ['roster_file_malformed', { rowNumber: '14' }, /Check row 14/],
] as const)('names the cause and the fix for %s', async (code, fields, expected) => {
  await chooseRefusedFile(code, fields);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('keeps the preview when sending fails', async () => {
  const app = await chooseFile([buildImportRow()]);
  await screen.findByText('Send 1 invite');
  app.server.stubError(IMPORT_ROUTE, 429, 'roster_invitation_limit');

  await press('Send 1 invite');

  expect(await screen.findByText(/10,000 invites a day/)).toBeOnTheScreen();
  expect(screen.getByText('Row 2 · Lee Carter')).toBeOnTheScreen();
});

it('saves the template through the share sheet', async () => {
  const app = await renderApp({ user: buildLeader() });
  app.server.stub('GET /roster/template', () => 'Name,Email');

  await openTab('Import');
  await press(/Save a template/);

  await waitFor(() =>
    expect(app.adapters.fileSharing.shareTextFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'roster-template.csv' }),
    ),
  );
});
