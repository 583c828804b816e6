import { screen } from '@testing-library/react-native';

import { FakeApiError } from '@dev/fakeServer';
import { buildFamily, buildSentInvitation } from '@tests/support/factories/families';
import { buildStudent } from '@tests/support/factories/users';
import { fillField, press } from '@tests/support/interactions';
import { createFakeServer, renderApp } from '@tests/support/renderApp';

const INVITE_ROUTE = 'POST /profiles/:id/parent-invitations';

async function renderStep(family = buildFamily()) {
  const server = createFakeServer();
  server.stub('GET /profiles/:id/family', () => family);
  server.stub(INVITE_ROUTE, () => {
    family.invitations = [buildSentInvitation()];
    return family.invitations[0];
  });
  const child = buildStudent({ isUnder13: true, canEdit: false, canDecide: false });
  await renderApp({ user: { ...child, setupStep: 'parent_invite' }, server });
  return server;
}

async function sendInvitation(email: string) {
  await fillField('Parent’s email', email);
  await press('Send invitation');
}

test('sending the invitation shows who the student is waiting for', async () => {
  await renderStep();

  await sendInvitation('luis@example.com');

  expect(await screen.findByText('Now it’s their turn')).toBeOnTheScreen();
  expect(screen.getByText('luis@example.com')).toBeOnTheScreen();
});

test('a malformed email is not sent', async () => {
  const server = await renderStep();

  await sendInvitation('luis@');

  expect(await screen.findByText(/doesn’t look like an email/)).toBeOnTheScreen();
  expect(server.listRequests(INVITE_ROUTE)).toHaveLength(0);
});

test('the student’s own email is refused beside the field', async () => {
  const server = await renderStep();
  server.stub(INVITE_ROUTE, () => {
    throw new FakeApiError(422, 'own_email_invited', { fields: { email: 'own_email_invited' } });
  });

  await sendInvitation('maya@example.com');

  expect(await screen.findByText(/That’s your own email/)).toBeOnTheScreen();
});

test('a retry after a failure reuses the invitation id', async () => {
  const server = await renderStep();
  server.stubError(INVITE_ROUTE, 500, 'internal_error');
  await sendInvitation('luis@example.com');
  await screen.findByText(/went wrong/);
  server.stub(INVITE_ROUTE, () => buildSentInvitation());

  await press('Send invitation');

  await screen.findByText('Invitation sent');
  const [first, second] = server.listRequests(INVITE_ROUTE);
  expect(second.body).toEqual(first.body);
});

test('an open invitation can be sent again', async () => {
  const server = await renderStep(buildFamily({ invitations: [buildSentInvitation()] }));

  await press('Options for luis@example.com');
  await press('Send again');

  await screen.findByText('Sent again, with a new code');
  expect(server.listRequests(INVITE_ROUTE)[0].body).toMatchObject({ email: 'luis@example.com' });
});

test('withdrawing the only invitation brings the form back', async () => {
  const family = buildFamily({ invitations: [buildSentInvitation()] });
  const server = await renderStep(family);
  server.stub('DELETE /profiles/:id/family-invitations/:invitationId', () => {
    family.invitations = [];
  });

  await press('Options for luis@example.com');
  await press('Withdraw invitation');
  await press('Withdraw');

  expect(await screen.findByLabelText('Parent’s email')).toBeOnTheScreen();
});
