import { screen } from '@testing-library/react-native';

import { createRequest, sendMessage } from '@/api/generated';
import { fillField, openTab, press } from '@tests/support/interactions';
import { createStudent, createVerifiedStaffMember } from '@tests/support/realServer/accounts';
import { renderRealApp } from '@tests/support/renderRealApp';

async function writeMessage(text: string) {
  await fillField('Message', text);
  await press('Send');
  // Only a message that the server has stored is a button.
  await screen.findByRole('button', { name: text });
}

test('accepting a contact request opens a thread in which both sides write', async () => {
  const student = await createStudent({ visibility: 'recruiters' });
  const recruiter = await createVerifiedStaffMember('recruiter');
  const { data: request } = await createRequest({
    client: recruiter.client,
    body: { profileId: student.profileId, message: 'Could we talk about our camp?' },
  });

  await renderRealApp({ account: student });
  await openTab('Inbox');
  await press(/^Requests/, 'tab');
  await press('Accept');
  await press('Not now');
  await writeMessage('I would love to.');
  screen.unmount();

  await renderRealApp({ account: recruiter });
  await openTab('Inbox');
  await press(/1 unread · I would love to/);
  await writeMessage('It is on March 14.');

  await sendMessage({
    client: student.client,
    path: { request_id: request.id },
    body: { body: 'See you there.' },
  });
  expect(await screen.findByRole('button', { name: 'See you there.' })).toBeOnTheScreen();
});
