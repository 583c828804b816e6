import { screen } from '@testing-library/react-native';

import { FakeApiError } from '@dev/fakeServer/http';
import { buildPage } from '@tests/support/factories/pages';
import { buildRosterInvitation } from '@tests/support/factories/programs';
import { buildLeader } from '@tests/support/factories/users';
import { fillField, press } from '@tests/support/interactions';
import { createFakeServer, renderApp } from '@tests/support/renderApp';

const RESEND_ROUTE = 'PUT /roster/invitations/:id';

async function openBouncedInvitation() {
  const server = createFakeServer();
  const invitations = [buildRosterInvitation({ inviteStatus: 'bounced' })];
  server.stub('GET /roster/invitations', () => buildPage([...invitations]));
  server.stub(RESEND_ROUTE, () => undefined);
  server.stub('DELETE /roster/invitations/:id', () => void invitations.pop());
  const app = await renderApp({ user: buildLeader(), server });
  app.navigate('RosterInvitations', { status: 'bounced' });
  await press(/Lee Carter/);
  return app;
}

it('resends a bounced invitation to a corrected address', async () => {
  const app = await openBouncedInvitation();

  await press('Edit and resend');
  await fillField('Student email', 'lee.carter@example.com');
  await press('Save and resend');

  await screen.findByText('Invite sent again.');
  expect(app.server.listRequests(RESEND_ROUTE)[0].body).toMatchObject({
    email: 'lee.carter@example.com',
    parentEmail: null,
  });
});

it('shows the server’s row error beside its field', async () => {
  const app = await openBouncedInvitation();
  const fields = { parentEmail: 'required_under_13' };
  app.server.stub(RESEND_ROUTE, () => new FakeApiError(422, 'invalid_input', { fields }).response);

  await press('Edit and resend');
  await press('Save and resend');

  expect(
    await screen.findByText('Lee is under 13, so a parent email is needed.'),
  ).toBeOnTheScreen();
});

it('withdraws an invitation after confirmation', async () => {
  await openBouncedInvitation();

  await press('Withdraw invite');
  await press(/^Withdraw$/);

  expect(await screen.findByText('Nothing bounced')).toBeOnTheScreen();
});

it('lists a second leader’s invitation once it is sent', async () => {
  const app = await renderApp({ user: buildLeader() });
  const invitations: object[] = [];
  app.server.stub('GET /roster/leaders', () => ({ leaders: [], invitations: [...invitations] }));
  app.server.stub('POST /roster/leader-invitations', ({ body }) => {
    invitations.push(Object.assign({ id: 'first', sentAt: new Date().toISOString() }, body));
  });
  app.navigate('ProgramLeaders');

  await press('Invite a leader');
  await fillField('Their work email', 'tess@example.com');
  await press('Send invitation');

  expect(await screen.findByText('tess@example.com')).toBeOnTheScreen();
});
