import { createStudent, getDemoAccount } from '@tests/support/realServer/accounts';

import { expect, test } from './fixtures';

for (const name of ['student', 'parent', 'recruiter', 'leader', 'admin'] as const) {
  test(`settings of the ${name}`, async ({ app, capture }) => {
    await app.open(getDemoAccount(name));
    await app.openTab('Settings');
    await capture(name, { tall: name === 'parent' });
  });
}

test('offline with a long name', async ({ app, capture }) => {
  await app.open(await createStudent({ displayName: 'Maximiliana Featherstonehaugh-Okonkwo' }));
  await app.openTab('Settings');
  await app.setOnline(false);
  await capture('offline', { small: true });
});

test('account and documents', async ({ app, capture }) => {
  await app.open(getDemoAccount('recruiter'));
  for (const [route, name] of [
    ['Account', 'account'],
    ['ChangeEmail', 'change-email'],
    ['Privacy', 'privacy'],
    ['Terms', 'terms'],
    ['Support', 'support'],
  ] as const) {
    await app.navigate(route);
    await capture(name);
  }
});

test('export', async ({ app, capture }) => {
  await app.open(getDemoAccount('parent'));
  await app.navigate('ExportData');
  await app.press('Prepare export');
  await expect(app.getText('Save or share')).toBeVisible();
  await capture('export', { small: true });
});

test('export while loading', async ({ app, capture }) => {
  await app.stallRequests(/^\/exports/);
  await app.open(getDemoAccount('student'));
  await app.navigate('ExportData');
  await capture('export-loading');
});

test('export after an error', async ({ app, capture }) => {
  await app.failRequests(/^\/exports/);
  await app.open(getDemoAccount('student'));
  await app.navigate('ExportData');
  await capture('export-error');
});

test('deletion and sign-out', async ({ app, capture }) => {
  await app.open(getDemoAccount('parent'));
  await app.openTab('Settings');
  await app.press('Sign out');
  await capture('sign-out');
  await app.press('Cancel');

  await app.press(/^Account$/);
  await app.press(/Name/);
  await capture('name-sheet');
  await app.press('Close');
  await app.press('Back');

  await app.press('Delete Maya’s profile');
  await capture('delete-student');

  await app.navigate('DeleteAccount');
  await capture('delete-account', { small: true });
});
