import { randomUUID } from 'node:crypto';

import { createReport } from '@/api/generated';
import { buildMembershipReview, buildReport } from '@tests/support/factories/moderation';
import { buildPage } from '@tests/support/factories/pages';
import { getDemoAccount, getProfileId } from '@tests/support/realServer/accounts';

import { expect, test } from './fixtures';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Okonkwo';

test('account queue', async ({ app, capture }) => {
  await app.open(getDemoAccount('admin'));
  await expect(app.getText('Chris Yoon')).toBeVisible();
  await capture('accounts', { small: true });

  await app.press('Reject Chris Yoon');
  await app.press('Not on the page');
  await capture('reject-sheet');
});

test('a rejected account with long details', async ({ app, capture }) => {
  const membership = buildMembershipReview({
    status: 'rejected',
    displayName: LONG_NAME,
    email: 'maximiliana.featherstonehaugh@personal.example.com',
    emailDomainMatches: false,
    organizationName: 'Northern Lakes Conservatory of Music and Dramatic Arts',
    rejectionReason: 'We couldn’t find your name on that staff page.',
  });
  await app.open(getDemoAccount('admin'));
  await expect(app.getText('Chris Yoon')).toBeVisible();
  await app.stubRequests(/^\/admin\/memberships$/, buildPage([membership]));
  await app.press('Rejected', 'tab');
  await expect(app.getText('Reason given')).toBeVisible();
  await capture('accounts-rejected', { small: true });
});

test('account queue without rows', async ({ app, capture }) => {
  await app.stubRequests(/^\/admin\/memberships$/, buildPage([]));
  await app.open(getDemoAccount('admin'));
  await expect(app.getText('Nobody is waiting')).toBeVisible();
  await capture('accounts-empty');

  await app.failRequests(/^\/admin\/memberships$/);
  await app.press('Verified', 'tab');
  await capture('accounts-error');

  await app.stallRequests(/^\/admin\/memberships$/);
  await app.press('Rejected', 'tab');
  await capture('accounts-loading');
});

test('a reported profile', async ({ app, capture }) => {
  await createReport({
    client: getDemoAccount('recruiter').client,
    body: {
      id: randomUUID(),
      targetType: 'profile',
      targetId: await getProfileId(getDemoAccount('student')),
      reason: 'The age looks wrong\nHer club lists her in a younger age group.',
    },
  });
  await app.open(getDemoAccount('admin'));
  await app.openTab('Reports');
  await expect(app.getText('Her club lists her')).toBeVisible();
  await capture('reports', { small: true });

  await app.press(/Her club lists her/);
  await expect(app.getText('Age and parents')).toBeVisible();
  await capture('report-profile', { small: true, tall: true });

  await app.press('Resolve report');
  await capture('resolve-report', { small: true });
  await app.press('Close');

  await app.press('Correct birth date');
  await capture('correct-birth-date');
  await app.press('Close');

  await app.press(/^Play /);
  await capture('reported-media');
});

test('a reported message and a closed report', async ({ app, capture }) => {
  await app.open(getDemoAccount('admin'));
  await app.openTab('Reports');
  await app.press(/Miriam Vance/);
  await expect(app.getText('Evidence')).toBeVisible();
  await capture('report-message');
  await app.press('Resolve report');
  await app.press('Suspend account');
  await capture('suspend-confirmation');
  await app.press('Cancel');
  await app.press('Back');

  await app.press('Closed', 'tab');
  await app.press(/Rick Dalton/);
  await expect(app.getText(/evaluation fee/)).toBeVisible();
  await capture('report-closed');
  await app.press('Back');

  await app.stallRequests(/^\/admin\/reports\/./);
  await app.press(/Rick Dalton/);
  await capture('report-loading');
});

test('report queue without rows', async ({ app, capture }) => {
  await app.stubRequests(/^\/admin\/(reports|suspensions)$/, buildPage([]));
  await app.open(getDemoAccount('admin'));
  await app.openTab('Reports');
  await expect(app.getText('No open reports')).toBeVisible();
  await capture('reports-empty');
  await app.press('Suspended', 'tab');
  await capture('suspensions-empty');
  await app.setOnline(false);
  await app.press('Closed', 'tab');
  await capture('reports-offline');
});

test('closed reports and suspensions', async ({ app, capture }) => {
  const reports = [
    buildReport({ status: 'closed', resolution: 'suspended', subjectName: LONG_NAME }),
    buildReport({ status: 'closed', resolution: 'dismissed', targetType: 'comment' }),
  ];
  const suspension = {
    id: randomUUID(),
    displayName: LONG_NAME,
    role: 'recruiter',
    suspendedAt: new Date().toISOString(),
  };
  await app.stubRequests(/^\/admin\/reports$/, buildPage(reports));
  await app.stubRequests(/^\/admin\/suspensions$/, buildPage([suspension]));
  await app.open(getDemoAccount('admin'));
  await app.openTab('Reports');
  await app.press('Closed', 'tab');
  await capture('reports-closed', { small: true });

  await app.press('Suspended', 'tab');
  await capture('suspensions', { small: true });
});
