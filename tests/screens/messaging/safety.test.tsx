import { screen, waitFor } from '@testing-library/react-native';

import type { BlockedRecruiter } from '@/api/generated';
import { buildPage } from '@tests/support/factories/pages';
import { fillField, press } from '@tests/support/interactions';

import { recruiter, student, StubbedInbox } from './stubbedInbox';

async function chooseOption(label: string) {
  await press('Conversation options');
  await press(label);
}

test('blocking a recruiter replaces the composer with a notice', async () => {
  const inbox = new StubbedInbox(student);
  inbox.server.stub(
    `PUT /profiles/:id/blocks/${recruiter.id}`,
    () => void (inbox.request.isBlocked = true),
  );
  await inbox.renderThread();

  await chooseOption('Block recruiter');
  await press('Block');

  expect(await screen.findByText(/^This recruiter is blocked/)).toBeOnTheScreen();
});

test('ending a conversation replaces the composer with a notice', async () => {
  const inbox = new StubbedInbox(student);
  inbox.server.stub('POST /requests/:id/end', () =>
    Object.assign(inbox.request, { closedAt: new Date().toISOString() }),
  );
  await inbox.renderThread();

  await chooseOption('End conversation');
  await screen.findByText('End this conversation?');
  await press('End conversation');

  expect(await screen.findByText(/^This conversation ended/)).toBeOnTheScreen();
});

test('a message whose text was removed can still be reported', async () => {
  const inbox = new StubbedInbox(student);
  const message = inbox.addMessage(recruiter, null);
  await inbox.renderThread();

  await press('This message was removed.');
  await press('Report message');
  await press(/Something else/, 'radio');
  await fillField('Details', 'It made me uncomfortable.');
  await press('Send report');

  await waitFor(() =>
    expect(inbox.server.listRequests('POST /reports')).toMatchObject([
      { body: { targetType: 'message', targetId: message.id } },
    ]),
  );
});

test('a student under 13 can report but not block', async () => {
  await new StubbedInbox(student, { status: 'accepted', canRespond: false }).renderThread();

  await press('Conversation options');

  expect(await screen.findByText('Report recruiter')).toBeOnTheScreen();
  expect(screen.queryByText('Block recruiter')).toBeNull();
});

test('unblocking removes the recruiter from the list', async () => {
  const inbox = new StubbedInbox(student);
  const blocks: BlockedRecruiter[] = [
    {
      id: recruiter.id,
      displayName: 'Dana Okafor',
      title: 'Head coach',
      organizationName: 'Lakeview College',
      blockedAt: new Date().toISOString(),
    },
  ];
  inbox.server.stub('GET /profiles/:id/blocks', () => buildPage(blocks));
  inbox.server.stub(`DELETE /profiles/:id/blocks/${recruiter.id}`, () => void blocks.pop());
  const app = await inbox.renderApp();
  app.navigate('BlockedRecruiters');

  await press('Unblock Dana Okafor');
  await press('Unblock');

  expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
});
