import { screen, waitFor } from '@testing-library/react-native';

import * as messageEntries from '@/components/messaging/messageEntries';
import { countUnsyncedChanges } from '@/services/signOutHandlers';
import { buildPage } from '@tests/support/factories/pages';
import { buildParent } from '@tests/support/factories/users';
import { fillField, openTab, press } from '@tests/support/interactions';

import { recruiter, student, StubbedInbox } from './stubbedInbox';

const SEND_ROUTE = 'POST /requests/:id/messages';

async function sendMessage(text: string) {
  await fillField('Message', text);
  await press('Send');
}

afterEach(() => jest.restoreAllMocks());

describe('sending', () => {
  test('a message shows as sending until the server has stored it', async () => {
    const inbox = new StubbedInbox(student);
    inbox.server.stub(SEND_ROUTE, () => new Promise(() => undefined));
    await inbox.renderThread();

    await sendMessage('Hello');

    expect(await screen.findByText('Sending…')).toBeOnTheScreen();
  });

  test('a stored message appears once', async () => {
    await new StubbedInbox(student).renderThread();

    await sendMessage('Hello');
    await screen.findByRole('button', { name: 'Hello' });

    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  test('a retry repeats the id of the failed message', async () => {
    const inbox = new StubbedInbox(student);
    inbox.server.stubError(SEND_ROUTE, 500, 'internal_error');
    await inbox.renderThread();
    await sendMessage('Hello');
    await screen.findByText(/^Not sent/);

    inbox.acceptMessages();
    await press('Retry');

    await waitFor(() => expect(inbox.messages).toHaveLength(1));
    const [firstAttempt, secondAttempt] = inbox.server.listRequests(SEND_ROUTE);
    expect(secondAttempt.body).toEqual(firstAttempt.body);
  });

  test('a failed message survives a restart', async () => {
    const inbox = new StubbedInbox(student);
    inbox.server.stubError(SEND_ROUTE, 429, 'message_limit_reached');
    const app = await inbox.renderThread();
    await sendMessage('Hello');
    await screen.findByText(/60 messages in a minute/);

    await app.restart();
    app.navigate('Thread', { requestId: inbox.request.id });

    expect(await screen.findByText('Hello')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('a message of 2,001 characters cannot be sent', async () => {
    await new StubbedInbox(student).renderThread();

    await fillField('Message', 'a'.repeat(2001));

    expect(await screen.findByText('Too long to send · 2,001 / 2,000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('a draft survives leaving the thread', async () => {
    const inbox = new StubbedInbox(student);
    const app = await inbox.renderThread();
    await fillField('Message', 'Half a thought');

    await press('Back');
    await waitFor(() => expect(screen.queryByLabelText('Message')).toBeNull());
    app.navigate('Thread', { requestId: inbox.request.id });

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('typing renders no message row', async () => {
    const inbox = new StubbedInbox(student);
    inbox.addMessage(recruiter, 'Hello');
    const rowRenderSpy = jest.spyOn(messageEntries, 'isOnViewersSide');
    await inbox.renderThread();
    await screen.findByText('Hello');
    expect(rowRenderSpy).toHaveBeenCalled();
    rowRenderSpy.mockClear();

    for (const text of ['H', 'Hi', 'Hi!']) await fillField('Message', text);

    await screen.findByDisplayValue('Hi!');
    expect(rowRenderSpy).not.toHaveBeenCalled();
  });
});

describe('a failed message whose thread was left', () => {
  async function leaveFailedMessage(inbox: StubbedInbox) {
    inbox.server.stubError(SEND_ROUTE, 500, 'internal_error');
    const app = await inbox.renderThread();
    await sendMessage('Hello');
    await screen.findByText(/^Not sent/);
    await press('Back');
    return app;
  }

  test('shows in the list of threads', async () => {
    await leaveFailedMessage(new StubbedInbox(recruiter));

    await openTab('Inbox');

    expect(await screen.findByText('Not sent: Hello')).toBeOnTheScreen();
  });

  test('counts as unsynced', async () => {
    await leaveFailedMessage(new StubbedInbox(recruiter));

    expect(countUnsyncedChanges()).toBe(1);
  });

  test('stops counting as unsynced when the thread is hidden', async () => {
    const inbox = new StubbedInbox(recruiter);
    const app = await leaveFailedMessage(inbox);

    inbox.server.stubError('GET /requests/:id', 404, 'not_found');
    const resourceId = inbox.request.student.profileId;
    app.getLatestSocket().emitFrame({ kind: 'profile_hidden', resourceId });

    await waitFor(() => expect(countUnsyncedChanges()).toBe(0));
  });
});

describe('reading', () => {
  test('opening a thread marks its newest message as read', async () => {
    const inbox = new StubbedInbox(student);
    inbox.addMessage(recruiter, 'First');
    inbox.addMessage(recruiter, 'Second');

    await inbox.renderThread();

    await waitFor(() =>
      expect(inbox.server.listRequests('PUT /requests/:id/read')).toMatchObject([
        { body: { sequence: 2 } },
      ]),
    );
  });

  test('a live event brings in a new message', async () => {
    const inbox = new StubbedInbox(student);
    const app = await inbox.renderThread();
    await screen.findByLabelText('Message');

    inbox.addMessage(recruiter, 'Just now');
    app.getLatestSocket().emitFrame({ kind: 'message', resourceId: inbox.request.id });

    expect(await screen.findByText('Just now')).toBeOnTheScreen();
  });

  test('a socket that becomes ready fetches missed messages', async () => {
    const inbox = new StubbedInbox(student);
    const app = await inbox.renderThread();
    await screen.findByLabelText('Message');

    inbox.addMessage(recruiter, 'Missed');
    app.getLatestSocket().completeHandshake();

    expect(await screen.findByText('Missed')).toBeOnTheScreen();
  });

  test('earlier messages load by cursor', async () => {
    const inbox = new StubbedInbox(student);
    const [older, newer] = ['Older', 'Newer'].map((text) => inbox.addMessage(recruiter, text));
    inbox.server.stub('GET /requests/:id/messages', ({ query }) =>
      query.cursor === 'next' ? buildPage([older]) : buildPage([newer], 'next'),
    );
    await inbox.renderThread();

    await press('Load earlier messages');

    expect(await screen.findByText('Older')).toBeOnTheScreen();
  });

  test('a recruiter sees the parent as a participant', async () => {
    const inbox = new StubbedInbox(recruiter, { status: 'accepted', parentFirstNames: ['Ana'] });
    inbox.addMessage(buildParent(), 'We play at 10.');

    await inbox.renderThread();

    expect(await screen.findByText(/^Ana \(parent\)/)).toBeOnTheScreen();
    expect(screen.getByText('Maya’s parent, Ana, can read this conversation.')).toBeOnTheScreen();
  });

  test('an open thread disappears when its profile is hidden', async () => {
    const inbox = new StubbedInbox(recruiter);
    inbox.addMessage(student, 'Hello');
    const app = await inbox.renderThread();
    await screen.findByText('Hello');

    inbox.server.stubError('GET /requests/:id', 404, 'not_found');
    const resourceId = inbox.request.student.profileId;
    app.getLatestSocket().emitFrame({ kind: 'profile_hidden', resourceId });

    await screen.findByText('This conversation isn’t available');
    expect(screen.queryByText('Hello')).toBeNull();
  });

  test.each([
    [{ canRespond: false }, /your parent answers/],
    [{ pauseReason: 'profile_hidden' }, /Paused while the profile is hidden/],
    [{ closedAt: '2027-01-08T12:00:00Z' }, /This conversation ended/],
  ] as const)('a thread with %j explains why it has no composer', async (fields, expectedText) => {
    await new StubbedInbox(student, { status: 'accepted', ...fields }).renderThread();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});
