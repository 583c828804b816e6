import { randomUUID } from 'node:crypto';

import { acceptRequest, createRequest, sendMessage } from '@/api/generated';
import type { PreviewApp } from '@tests/e2e/support/PreviewApp';
import {
  createStudent,
  createVerifiedStaffMember,
  getDemoAccount,
  type Account,
} from '@tests/support/realServer/accounts';

import { expect, test } from './fixtures';

async function openInbox(app: PreviewApp, account: Account) {
  await app.open(account);
  await app.openTab('Inbox');
}

async function createRequestWithLongNames() {
  const student = await createStudent({ visibility: 'recruiters' });
  const recruiter = await createVerifiedStaffMember('recruiter', {
    displayName: 'Maximiliana Featherstonehaugh-Okonkwo',
    title: 'Associate head coach and recruiting coordinator',
    organizationName: 'University of the Northern Great Lakes at Port Wellington',
  });
  const { data } = await createRequest({
    client: recruiter.client,
    body: { profileId: student.profileId, message: 'Your first touch stood out. '.repeat(9) },
  });
  return { student, recruiter, path: { request_id: data.id } };
}

test('student', async ({ app, capture }) => {
  await openInbox(app, getDemoAccount('student'));
  await expect(app.getText('Dana Okafor')).toBeVisible();
  await capture('inbox', { small: true });
  await app.press(/^Requests/, 'tab');
  await expect(app.getText('Ben Halvorsen')).toBeVisible();
  await capture('requests', { small: true });
  await app.press(/Ben Halvorsen/);
  await expect(app.getText(/Marquee verified that/)).toBeVisible();
  await capture('request');
  await app.press('Back');
  await app.press(/Dana Okafor.*Accepted$/);
  await expect(app.getText('I wear number 8!')).toBeVisible();
  await capture('thread', { small: true });
  await app.expectNoAccessibilityViolations();
  await app.press('Conversation options');
  await capture('thread-options');
  await app.press('End conversation');
  await capture('end-confirmation');
  await app.press('Cancel');
  await app.press(/^Perfect/);
  await capture('message-options');
  await app.press('Report message');
  await capture('report-message', { small: true });
});

test('parent', async ({ app, capture }) => {
  await openInbox(app, getDemoAccount('parent'));
  await expect(app.getText(/For Maya · Head coach/)).toBeVisible();
  await capture('inbox-parent');
});

test('recruiter', async ({ app, capture }) => {
  await openInbox(app, getDemoAccount('recruiter'));
  await expect(app.getText(/I just added our regional final/)).toBeVisible();
  await capture('inbox-recruiter');
  await app.press(/^Requests/, 'tab');
  await expect(app.getText(/Expires/)).toBeVisible();
  await capture('requests-recruiter');
});

test('request sheet', async ({ app, capture }) => {
  const { profileId } = await createStudent({ visibility: 'recruiters' });
  await app.open(getDemoAccount('recruiter'));
  await app.navigate('RecruiterProfile', { profileId });
  await app.press('Request contact');
  await capture('request-sheet', { small: true });
  await app.fillField('Your message', 'Call me at (512) 555-0142.');
  await app.press('Send request');
  await expect(app.page.getByRole('alert').last()).toBeVisible();
  await capture('request-sheet-refused');
});

test('long names, a failed message and a block', async ({ app, capture }) => {
  const { student } = await createRequestWithLongNames();
  await openInbox(app, student);
  await app.press(/^Requests/, 'tab');
  await expect(app.getText(/Your first touch/)).toBeVisible();
  await capture('requests-long-names', { small: true });
  await app.press(/^Accept$/);
  await expect(app.getText('Bring a parent along?')).toBeVisible();
  await capture('parent-offer', { small: true });
  await app.press('Invite a parent');
  await capture('parent-invitation');
  await app.press('Close');
  await app.setOnline(false);
  await app.fillField('Message', 'Thank you! When is the camp?');
  await app.press('Send');
  await expect(app.getText(/Not sent/)).toBeVisible();
  await capture('thread-failed', { small: true });
  await app.setOnline(true);
  await app.press('Retry');
  await app.press('Conversation options');
  await app.press('Block recruiter');
  await capture('block-confirmation');
  await app.press(/^Block$/);
  await expect(app.getText(/This recruiter is blocked/)).toBeVisible();
  await capture('thread-blocked');
  await app.navigate('BlockedRecruiters');
  await expect(app.getText('Unblock')).toBeVisible();
  await capture('blocked-recruiters', { small: true });
});

test('long history', async ({ app, capture }) => {
  const { student, recruiter, path } = await createRequestWithLongNames();
  await acceptRequest({ client: student.client, path });
  for (let index = 1; index <= 70; index += 1) {
    const { client } = index % 3 === 0 ? student : recruiter;
    await sendMessage({ client, path, body: { body: `Message number ${index}` } });
  }
  await app.open(recruiter);
  await app.navigate('Thread', { requestId: path.request_id });
  await expect(app.getText('Message number 70')).toBeInViewport();
  await capture('thread-long');
  await app.page.mouse.move(200, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, -1500);
    await expect(app.getText(/Your first touch/)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await capture('thread-long-start');
});

test('empty', async ({ app, capture }) => {
  await openInbox(app, await createStudent());
  await expect(app.getText('No conversations yet')).toBeVisible();
  await capture('inbox-empty', { small: true });
  await app.setOnline(false);
  await app.press(/^Requests/, 'tab');
  await capture('inbox-offline');
  await app.setOnline(true);
  await app.navigate('BlockedRecruiters');
  await expect(app.getText('No one is blocked')).toBeVisible();
  await capture('blocked-recruiters-empty');
});

test('loading and failure', async ({ app, capture }) => {
  await app.stallRequests(/^\/threads|\/messages$/);
  await app.failRequests(/^\/requests$/);
  await openInbox(app, getDemoAccount('creative'));
  await capture('inbox-loading');
  await app.press(/^Requests/, 'tab');
  await expect(app.getText('Retry')).toBeVisible();
  await capture('inbox-error');
  await app.openTab('Home');
  await app.press(/new contact request|unread message/);
  await capture('thread-loading');
});

test('a thread that fails or is hidden', async ({ app, capture }) => {
  await app.failRequests(/\/messages$/);
  await openInbox(app, getDemoAccount('recruiter'));
  await app.press(/^Imani Brooks/);
  await expect(app.getText('That didn’t load')).toBeVisible();
  await capture('thread-error');
  await app.press('Back');
  await app.navigate('Thread', { requestId: randomUUID() });
  await expect(app.getText('This conversation isn’t available')).toBeVisible();
  await capture('thread-unavailable');
});
