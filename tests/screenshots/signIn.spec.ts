import { rejectMembership } from '@/api/generated';
import {
  createAccount,
  createPendingStaffMember,
  createUniqueEmail,
  findPendingMembershipId,
  getDemoAccount,
} from '@tests/support/realServer/accounts';

import { expect, test } from './fixtures';

test('welcome and code', async ({ app, capture }) => {
  await app.open();
  await capture('welcome', { small: true });

  await app.fillField('Email', 'maya@');
  await app.press('Email me a code');
  await capture('welcome-invalid');

  await app.fillField('Email', createUniqueEmail());
  await app.press('Email me a code');
  await app.fillField('6-digit code', '482');
  await capture('code', { small: true });

  await app.fillField('6-digit code', '482913');
  await expect(app.getText(/That code is wrong/)).toBeVisible();
  await capture('code-wrong');
});

test('role choice and onboarding', async ({ app, capture }) => {
  await app.open(await createAccount());
  await app.press('Student', 'radio');
  await capture('role', { small: true });

  await app.press('Account options');
  await capture('setup-menu');
  await app.press('Close');

  for (const role of ['student', 'parent', 'recruiter'] as const) {
    await app.navigate('Onboarding', { role });
    await capture(`onboarding-${role}`, { small: true });
  }
  await app.press('Send for verification');
  await capture('onboarding-errors');
});

test('waiting for verification', async ({ app, capture }) => {
  await app.open(getDemoAccount('pending-recruiter'));
  await capture('verification-pending', { small: true });
});

test('rejected verification', async ({ app, capture }) => {
  const account = await createPendingStaffMember('leader', {
    organizationName: 'Greater Chattahoochee Valley Youth Performing Arts Academy',
    staffUrl: 'https://www.example.org/about-the-academy/faculty-and-staff/directory',
  });
  await rejectMembership({
    client: getDemoAccount('admin').client,
    path: { membership_id: await findPendingMembershipId(account.email) },
    body: { reason: 'We couldn’t find your name on that page. Please link to one that lists you.' },
  });

  await app.open(account);
  await capture('verification-rejected', { small: true });
  await app.press('Update and resend');
  await capture('verification-resubmit');
});

test('account loading', async ({ app, capture }) => {
  await app.stallRequests(/^\/me$/);
  await app.load(getDemoAccount('student'));
  await expect(app.page.getByLabel('Loading your account')).toBeVisible();
  await capture('account-loading');
});

test('account error', async ({ app, capture }) => {
  await app.failRequests(/^\/me$/);
  await app.load(getDemoAccount('student'));
  await expect(app.getText('Sign out')).toBeVisible();
  await capture('account-error');
});
