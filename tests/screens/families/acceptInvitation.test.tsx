import { screen } from '@testing-library/react-native';

import type { Me } from '@/api/generated';
import { buildNewUser } from '@dev/fakeServer/routes/accounts';
import { buildReceivedInvitation } from '@tests/support/factories/families';
import {
  buildManagedStudent,
  buildParent,
  buildRecruiter,
  buildStudent,
} from '@tests/support/factories/users';
import { fillField, press } from '@tests/support/interactions';
import { createFakeServer, renderApp } from '@tests/support/renderApp';

const LINK = 'marquee://invitations/ABCDE-23456';
const LOOKUP_ROUTE = 'POST /family-invitations/lookup';
const ACCEPT_ROUTE = 'POST /family-invitations/:id/accept';
const GUARDIAN_STATEMENT = /parent or legal guardian/;

/** Accepting links the student Leo, as the real server's next `GET /me` would show. */
async function renderInvitee(user: Me, invitation = buildReceivedInvitation()) {
  const server = createFakeServer();
  const leo = buildManagedStudent({ displayName: 'Leo Torres' });
  server.stub(LOOKUP_ROUTE, () => invitation);
  server.stub(ACCEPT_ROUTE, () => {
    server.stub('GET /me', () => ({ ...buildParent([...user.students, leo]), id: user.id }));
    return { profileId: leo.profileId };
  });
  return { server, app: await renderApp({ user, server }) };
}

test('a parent who accepts a link lands on the new student', async () => {
  const { app } = await renderInvitee(buildParent());
  app.openLink(LINK);

  await press(GUARDIAN_STATEMENT, 'checkbox');
  await press('Accept invitation');

  expect(await screen.findByRole('tab', { name: 'Leo Torres', selected: true })).toBeOnTheScreen();
});

test('nothing is accepted without the guardian statement', async () => {
  const { app, server } = await renderInvitee(buildParent());
  app.openLink(LINK);

  await press('Accept invitation');

  expect(await screen.findByText('Please confirm this to continue.')).toBeOnTheScreen();
  expect(server.listRequests(ACCEPT_ROUTE)).toHaveLength(0);
});

test('a new account accepts a typed code instead of choosing a role', async () => {
  const { server } = await renderInvitee(buildNewUser('ana@example.com'));

  await press('I have an invitation code');
  await fillField('Invitation code', 'ABCDE-23456');
  await press('Continue');
  await fillField('Your name', 'Ana Torres');
  await press(GUARDIAN_STATEMENT, 'checkbox');
  await press('Accept invitation');

  await screen.findByTestId('tab-Home');
  expect(server.listRequests(ACCEPT_ROUTE)[0].body).toMatchObject({ displayName: 'Ana Torres' });
});

test('a student claims the profile that their parent started', async () => {
  const user = buildNewUser('leo@example.com');
  const invitation = buildReceivedInvitation({
    kind: 'student_claim',
    invitingParentName: 'Ana Torres',
  });
  const { app, server } = await renderInvitee(user, invitation);
  server.stub('POST /family-invitations/:id/claim', () => {
    const student = { ...buildStudent(), id: user.id };
    server.stub('GET /me', () => student);
    return { profileId: student.students[0].profileId };
  });
  app.openLink(LINK);

  await press('This is me');

  expect(await screen.findByTestId('tab-Home')).toBeOnTheScreen();
});

test('an invitation to the signed-in email is offered without its code', async () => {
  const server = createFakeServer();
  server.stub('GET /family-invitations', () => ({ items: [buildReceivedInvitation()] }));
  await renderApp({ user: buildParent([]), server });

  await press(/Leo invited you as their parent/);

  expect(await screen.findByText('You decide who sees it')).toBeOnTheScreen();
});

test.each([
  [422, 'family_invitation_invalid', 'This link no longer works'],
  [403, 'family_invitation_email_mismatch', 'This link is for another account'],
] as const)('a link refused with %i %s is explained', async (status, code, expectedTitle) => {
  const { app, server } = await renderInvitee(buildParent());
  server.stubError(LOOKUP_ROUTE, status, code);

  app.openLink(LINK);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a recruiter is told that only a parent account can accept', async () => {
  const { app } = await renderInvitee(buildRecruiter());

  app.openLink(LINK);

  expect(await screen.findByText(/Only a parent account can accept/)).toBeOnTheScreen();
  expect(screen.queryByText('Accept invitation')).toBeNull();
});

test('declining returns to the previous screen', async () => {
  const { app, server } = await renderInvitee(buildNewUser('ana@example.com'));
  server.stub('DELETE /family-invitations/:id', () => undefined);
  app.openLink(LINK);

  await press('Decline');
  await press('Decline invitation');

  expect(await screen.findByText('Who are you?')).toBeOnTheScreen();
  expect(server.listRequests('DELETE /family-invitations/:id')).toHaveLength(1);
});
