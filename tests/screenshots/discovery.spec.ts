import type { PreviewApp } from '@tests/e2e/support/PreviewApp';
import { buildProfileCard, buildSavedState } from '@tests/support/factories/discovery';
import { createVerifiedStaffMember, getDemoAccount } from '@tests/support/realServer/accounts';

import { expect, test } from './fixtures';

async function openDiscover(app: PreviewApp) {
  await app.open(getDemoAccount('recruiter'));
  await expect(app.getText(/\d+ students/)).toBeVisible();
}

test('search and filters', async ({ app, capture }) => {
  await openDiscover(app);
  await capture('discover', { small: true });
  await app.press(/^Sort:/);
  await capture('sort');
  await app.press('Close');

  await app.press('Filters');
  await app.press('Sport or discipline');
  await capture('discipline-picker');
  await app.getText(/^Soccer$/).click();
  await app.selectOption('States', 'Texas');
  await app.press('3.3+');
  await capture('filters', { small: true, tall: true });
  await app.press(/^Show \d/);
  await capture('filtered', { small: true });

  await app.press('Save search');
  await capture('save-search');
  await app.press('Close');
  await app.fillField('Search by name', 'Nobody');
  await expect(app.getText('No students match')).toBeVisible();
  await capture('no-matches', { small: true });
});

test('saved lists and a profile', async ({ app, capture }) => {
  await openDiscover(app);
  await app.openTab('Saved');
  await expect(app.getText(/ID camp/)).toBeVisible();
  await capture('saved', { small: true });
  await app.press(/^Status of Imani/);
  await capture('status');
  await app.press('Close');
  await app.press(/^Options for Imani/);
  await capture('saved-options');
  await app.press('Close');

  await app.press('Searches', 'tab');
  await expect(app.getText('Texas scholars')).toBeVisible();
  await capture('searches', { small: true });
  await app.press(/^Texas scholars/);
  await capture('saved-search');

  await app.press(/^Maya Torres/);
  await expect(app.getText('Your notes')).toBeVisible();
  await capture('profile', { small: true, tall: true });
  await app.press(/ID camp/);
  await capture('note');
  await app.press('Close');
  await app.press(/^Report$/);
  await capture('report-profile');
  await app.press('Close');
  await app.press('Remove from Saved');
  await capture('remove');
});

test('empty lists', async ({ app, capture }) => {
  await app.open(await createVerifiedStaffMember('recruiter'));
  await app.openTab('Saved');
  await app.press('Following', 'tab');
  await expect(app.getText('You aren’t following anyone yet')).toBeVisible();
  await capture('following-empty');
  await app.press('Searches', 'tab');
  await capture('searches-empty');
});

test('loading, failed and offline', async ({ app, capture }) => {
  await app.stallRequests(/^\/discover/);
  await app.open(getDemoAccount('recruiter'));
  await capture('loading');

  await app.failRequests(/^\/discover/);
  await app.press('Athletes');
  await expect(app.getText('Retry')).toBeVisible();
  await capture('error');

  await app.setOnline(false);
  await app.press('Has video');
  await capture('offline');
});

test('a saved list and a profile that are loading or failed', async ({ app, capture }) => {
  await app.stallRequests(/^\/saved-profiles$|\/view$/);
  await openDiscover(app);
  await app.fillField('Search by name', 'Jordan');
  await app.press(/^Jordan Ellis/);
  await capture('profile-loading');
  await app.press('Back');

  await app.failRequests(/\/view$/);
  await app.fillField('Search by name', 'Imani');
  await app.press(/^Imani Brooks/);
  await expect(app.getText('That didn’t load')).toBeVisible();
  await capture('profile-error');
  await app.press('Back');

  await app.openTab('Saved');
  await capture('saved-loading');
  await app.setOnline(false);
  await capture('saved-offline');
});

test('long names and a hidden profile', async ({ app, capture }) => {
  const card = buildProfileCard({
    displayName: 'Maximiliana Wolfeschlegelsteinhausen-Okonkwo',
    location: 'Rancho Santa Margarita, CA',
    gpa: 4.62,
    gpaScale: 5,
    featuredStats: [{ label: '200 m individual medley', value: '2:04.32' }],
    isViewed: true,
    saved: buildSavedState(),
  });
  await app.stubRequests(/^\/discover$/, { items: [card], nextCursor: null });
  await app.stubRequests(/^\/discover\/count$/, { count: 1000, isCapped: true });
  await app.open(getDemoAccount('recruiter'));
  await app.press('Has video');
  await capture('long-name', { small: true });

  await app.press(/^Maximiliana/);
  await expect(app.getText('This profile isn’t available')).toBeVisible();
  await capture('profile-unavailable');
});
