import { screen, within } from '@testing-library/react-native';

import { buildPage } from '@tests/support/factories/pages';
import { buildManagedStudent, buildParent, buildRecruiter } from '@tests/support/factories/users';
import { openTab, press } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

import { recruiter, student, StubbedInbox } from './stubbedInbox';

async function openRequests(inbox: StubbedInbox) {
  await inbox.renderApp();
  await openTab('Inbox');
  await press(/^Requests/, 'tab');
}

test('a request names the recruiter’s verified organization', async () => {
  await openRequests(new StubbedInbox(student, { status: 'pending' }));

  expect(await screen.findByText('Head coach · Lakeview College')).toBeOnTheScreen();
  expect(screen.getByLabelText('Verified by Marquee')).toBeOnTheScreen();
});

test('accepting a request opens its thread', async () => {
  await openRequests(new StubbedInbox(student, { status: 'pending' }));

  await press('Accept');
  await press('Not now');

  expect(await screen.findByPlaceholderText('Message')).toBeOnTheScreen();
});

test('a minor without a parent is offered an invitation on accepting', async () => {
  await openRequests(new StubbedInbox(student, { status: 'pending' }));
  await press('Accept');
  await screen.findByText('Bring a parent along?');

  await press('Invite a parent');

  expect(await screen.findByLabelText('Parent’s email')).toBeOnTheScreen();
});

test('a minor with a parent is offered no invitation on accepting', async () => {
  await openRequests(new StubbedInbox(student, { status: 'pending', parentFirstNames: ['Ana'] }));

  await press('Accept');
  await screen.findByPlaceholderText('Message');

  expect(screen.queryByText('Bring a parent along?')).toBeNull();
});

test('a refused acceptance says why', async () => {
  const inbox = new StubbedInbox(student, { status: 'pending' });
  inbox.server.stubError('POST /requests/:id/accept', 409, 'request_expired');
  await openRequests(inbox);

  await press('Accept');

  expect(await screen.findByText('This request has expired.')).toBeOnTheScreen();
});

test('declining waits for confirmation', async () => {
  const inbox = new StubbedInbox(student, { status: 'pending' });
  inbox.server.stub('POST /requests/:id/decline', () =>
    Object.assign(inbox.request, { status: 'declined' }),
  );
  await openRequests(inbox);

  await press('Decline');
  await screen.findByText('Decline this request?');
  expect(inbox.request.status).toBe('pending');
  await press('Decline');

  expect(await screen.findByText('Request declined')).toBeOnTheScreen();
});

test('a recruiter cannot answer their own request', async () => {
  await openRequests(new StubbedInbox(recruiter, { status: 'pending' }));

  await screen.findByText('Maya Torres');

  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

test('a status chip filters the requests', async () => {
  await openRequests(new StubbedInbox(student, { status: 'pending' }));

  await press('Expired');

  expect(await screen.findByText('No expired requests')).toBeOnTheScreen();
});

test('a parent of several students sees whom a thread is for', async () => {
  const parent = buildParent([...student.students, buildManagedStudent({ displayName: 'Leo' })]);
  await new StubbedInbox(parent).renderApp();

  await openTab('Inbox');

  expect(await screen.findByText(/^For Maya/)).toBeOnTheScreen();
});

test('the tab badge counts unread messages', async () => {
  await new StubbedInbox(student, { status: 'accepted', unreadCount: 3 }).renderApp();

  const tab = await screen.findByTestId('tab-Inbox');

  expect(await within(tab).findByText('3', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('Home leads to the unread thread', async () => {
  await new StubbedInbox(student, { status: 'accepted', unreadCount: 2 }).renderApp();

  await press(/2 unread messages/);

  expect(await screen.findByPlaceholderText('Message')).toBeOnTheScreen();
});

test('a failed list loads on retry', async () => {
  const inbox = new StubbedInbox(student);
  inbox.server.stubError('GET /threads', 500, 'internal_error');
  await inbox.renderApp();
  await openTab('Inbox');
  await screen.findByText(/went wrong on our side/);

  inbox.server.stub('GET /threads', () => buildPage([inbox.request]));
  await press('Retry');

  expect(await screen.findByText('Dana Okafor')).toBeOnTheScreen();
});

test('a pending recruiter’s app does not ask for an inbox', async () => {
  const { server } = await renderApp({ user: buildRecruiter({ status: 'pending' }) });

  await openTab('Inbox');
  await screen.findByRole('heading', { name: 'Inbox' });

  expect(server.listRequests('GET /inbox/summary')).toEqual([]);
  expect(server.listRequests('GET /threads')).toEqual([]);
});
