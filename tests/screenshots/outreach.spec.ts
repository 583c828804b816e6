import { getOutreach } from '@/api/generated';
import type { PreviewApp } from '@tests/e2e/support/PreviewApp';
import { buildApplication } from '@tests/support/factories/outreach';
import {
  createStudent,
  getDemoAccount,
  getProfileId,
  type Account,
} from '@tests/support/realServer/accounts';

import { expect, test } from './fixtures';

const OUTREACH_PATH = /\/outreach$/;

async function openApplications(app: PreviewApp, account: Account): Promise<void> {
  await app.open(account);
  await app.openTab('Tracker');
  await app.press('Applications', 'tab');
}

test('a season in progress', async ({ app, capture }) => {
  await openApplications(app, getDemoAccount('student'));
  await expect(app.getText('Recommendations')).toBeVisible();
  await capture('applications', { small: true, tall: true });

  await app.press(/^Ms. Alvarez/);
  await capture('recommendation-sheet');
  await app.press('Close');

  await app.press(/^Lakeview College · /);
  await capture('application', { small: true, tall: true });

  await app.press('Turn off link');
  await capture('revoke-link-dialog');
  await app.press('Cancel');

  await app.press('Write an introduction');
  await expect(app.getText('When to write')).toBeVisible();
  await capture('introduction', { small: true, tall: true });

  await app.navigate('Tabs', { screen: 'Home' });
  await capture('home-views', { tall: true });
  await app.press('See all viewers');
  await capture('viewers-sheet');
  await app.press('Close');

  await app.setOnline(false);
  await app.openTab('Tracker');
  await capture('applications-offline');
});

test('a new list and long names', async ({ app, capture }) => {
  const student = await createStudent();
  await openApplications(app, student);
  await expect(app.getText('Start your school list')).toBeVisible();
  await capture('applications-empty');

  await app.press('Add your first school');
  await app.press('Add school');
  await capture('school-sheet-error', { small: true });

  await app.fillField(
    'School or program',
    'The Northwestern Conservatory of Music and Dramatic Arts',
  );
  await app.press('Add school');
  await expect(app.getText(/a parent has to be linked/)).toBeVisible();
  await capture('application-long-name', { small: true });

  await app.press('Add a deadline');
  await capture('deadline-sheet');
  await app.press('Close');

  await app.stallRequests(/\/introduction$/);
  await app.press('Write an introduction');
  await capture('introduction-loading');
  await app.setOnline(false);
  await capture('introduction-offline');

  await app.navigate('Application', { applicationId: buildApplication().id });
  await capture('application-missing');
});

test('loading', async ({ app, capture }) => {
  await app.stallRequests(OUTREACH_PATH);
  await openApplications(app, getDemoAccount('student'));
  await capture('applications-loading');
});

test('error', async ({ app, capture }) => {
  await app.failRequests(OUTREACH_PATH);
  await openApplications(app, getDemoAccount('student'));
  await expect(app.getText(/^(Retry|Try again)$/)).toBeVisible();
  await capture('applications-error');
});

test('share page', async ({ page, capture }) => {
  const student = getDemoAccount('student');
  const path = { profile_id: await getProfileId(student) };
  const { data } = await getOutreach({ client: student.client, path });
  const shareUrl = data.applications.find(({ shareLink }) => shareLink)?.shareLink?.url;

  await page.goto(String(shareUrl));
  await capture('share-page', { small: true, tall: true });
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.screenshot({ path: 'screenshots/outreach/share-page-desktop.png', fullPage: true });

  await page.goto(`${shareUrl}-revoked`);
  await capture('share-page-unavailable');
});
