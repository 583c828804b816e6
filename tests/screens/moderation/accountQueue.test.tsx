import { screen, waitFor } from '@testing-library/react-native';

import { buildMembershipReview } from '@tests/support/factories/moderation';
import { buildAdmin } from '@tests/support/factories/users';
import { fillField, press } from '@tests/support/interactions';
import { createFakeServer, renderApp } from '@tests/support/renderApp';

const VERIFY_ROUTE = 'POST /admin/memberships/:id/verify';
const REJECT_ROUTE = 'POST /admin/memberships/:id/reject';

async function renderQueue(membership = buildMembershipReview()) {
  const server = createFakeServer();
  server.stub('GET /admin/memberships', ({ query }) => ({
    items: membership.status === query.status ? [membership] : [],
    nextCursor: null,
  }));
  server.stub(VERIFY_ROUTE, () => void (membership.status = 'active'));
  server.stub(REJECT_ROUTE, () => void (membership.status = 'rejected'));
  await renderApp({ user: buildAdmin(), server });
  return server;
}

test.each([
  [true, 'Email matches the staff page'],
  [false, 'Email is from a different domain'],
])('emailDomainMatches %s is stated in words', async (emailDomainMatches, expectedText) => {
  await renderQueue(buildMembershipReview({ emailDomainMatches }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a verified account leaves the queue', async () => {
  await renderQueue();

  await press('Verify Chris Yoon');
  await press('Verify account');

  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
});

test('cancelling the confirmation verifies nobody', async () => {
  const server = await renderQueue();

  await press('Verify Chris Yoon');
  await press('Cancel');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Verify Chris Yoon' })).toBeEnabled(),
  );
  expect(server.listRequests(VERIFY_ROUTE)).toHaveLength(0);
});

test('a rejection needs a reason', async () => {
  const server = await renderQueue();

  await press('Reject Chris Yoon');
  await press('Reject account');

  expect(await screen.findByText('Give them a reason.')).toBeOnTheScreen();
  expect(server.listRequests(REJECT_ROUTE)).toHaveLength(0);
});

test('a common reason fills in the rejection', async () => {
  const server = await renderQueue();

  await press('Reject Chris Yoon');
  await press('Not on the page');
  await press('Reject account');

  await screen.findByText('We emailed Chris Yoon your reason');
  expect(server.listRequests(REJECT_ROUTE)[0].body).toEqual({
    reason: expect.stringContaining('couldn’t find your name'),
  });
});

test('a common reason keeps what the admin has typed', async () => {
  await renderQueue();
  await press('Reject Chris Yoon');
  await fillField('Reason', 'Hello Chris.');

  await press('Not on the page');

  expect(await screen.findByDisplayValue(/^Hello Chris\. We couldn’t find/)).toBeOnTheScreen();
});

test('an admin is told when another admin decided first', async () => {
  const server = await renderQueue();
  server.stubError(VERIFY_ROUTE, 409, 'already_decided');

  await press('Verify Chris Yoon');
  await press('Verify account');

  expect(await screen.findByText(/Another admin has already/)).toBeOnTheScreen();
});
