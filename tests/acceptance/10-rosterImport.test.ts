import { screen } from '@testing-library/react-native';

import { listRosterInvitations } from '@/api/generated';
import { openTab, press } from '@tests/support/interactions';
import { createUniqueEmail, createVerifiedStaffMember } from '@tests/support/realServer/accounts';
import { buildRosterCsv } from '@tests/support/realServer/programs';
import { waitForEmail } from '@tests/support/realServer/signIn';
import { getTestServer } from '@tests/support/realServer/testServer';
import { renderRealApp } from '@tests/support/renderRealApp';

test('10. a row with a bad email is flagged and the others are invited', async () => {
  const leader = await createVerifiedStaffMember('leader');
  const validEmails = [createUniqueEmail(), createUniqueEmail()];
  const roster = buildRosterCsv([
    ['Kim Vo', validEmails[0]],
    ['Sam Ortiz', 'sam.ortiz@'],
    ['Lee Carter', validEmails[1]],
  ]);
  const app = await renderRealApp({ account: leader });
  app.adapters.filePicker.setNextFile('roster.csv', 'text/csv', roster);

  await openTab('Import');
  await press('Choose a file');
  expect(await screen.findByText('Row 3 · Sam Ortiz')).toBeOnTheScreen();
  expect(screen.getByText('“sam.ortiz@” is not an email address.')).toBeOnTheScreen();
  await press('Send 2 invites');
  await screen.findByText('2 invites on the way');

  const { data } = await listRosterInvitations({ client: leader.client });
  expect(data.items.map(({ email }) => email)).toEqual(validEmails);
  await Promise.all(
    validEmails.map((email) => waitForEmail(getTestServer(), email, /invited you/)),
  );
});
