import { readFile } from 'node:fs/promises';

import {
  createStudent,
  createUniqueEmail,
  getBirthDate,
  getDemoAccount,
} from '@tests/support/realServer/accounts';
import { waitForSignInCode } from '@tests/support/realServer/signIn';
import { getTestServer } from '@tests/support/realServer/testServer';

import { expect, test } from './support/fixtures';
import { signUp } from './support/signUp';

test('a new student signs up and reaches Home', async ({ app }) => {
  await app.open();
  await signUp(app, createUniqueEmail(), 'Student');

  await app.fillField('Your name', 'Riley Chen');
  await app.press('Athlete', 'radio');
  await app.selectOption('Sport', 'Soccer');
  await app.selectOption('Grad year', String(new Date().getFullYear() + 1));
  await app.pickDate('Birth date', getBirthDate(16));
  await app.press('Create my profile');

  await expect(app.getText('Up next')).toBeVisible();
});

test('a new recruiter signs up and waits for verification', async ({ app }) => {
  await app.open();
  await signUp(app, createUniqueEmail(), 'Recruiter');

  await app.fillField('Your name', 'Casey Brandt');
  await app.fillField('Organization', 'Harbor College');
  await app.selectOption('Type', 'College or university');
  await app.fillField('Your title', 'Head coach');
  await app.fillField('Staff page', 'example.com/staff');
  await app.press('Send for verification');

  await expect(app.getText('We’re verifying your account')).toBeVisible();
});

test('a student changes their email', async ({ app }) => {
  const newEmail = createUniqueEmail();
  await app.open(await createStudent());

  await app.openTab('Settings');
  await app.press(/^Account$/);
  await app.press(/Email/);
  await app.fillField('New email', newEmail);
  await app.press('Email me a code');
  await app.fillField('6-digit code', await waitForSignInCode(getTestServer(), newEmail));

  await expect(app.page.getByRole('button', { name: newEmail })).toBeVisible();
});

test('a student exports their data as a ZIP file', async ({ app, page }) => {
  await app.open(await createStudent());

  await app.openTab('Settings');
  await app.press('Export data');
  await app.press('Prepare export');
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Save or share')]);

  const archive = await readFile(await download.path());
  expect(archive.toString('latin1', 0, 4)).toBe('PK\x03\x04');
});

test('signing out survives a restart', async ({ app, page }) => {
  await app.open(await createStudent());
  await app.openTab('Settings');
  await app.press('Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(app.getText('Email me a code')).toBeVisible();

  await page.reload();

  await expect(app.getText('Email me a code')).toBeVisible();
});

test('Welcome has no accessibility violation', async ({ app }) => {
  await app.open();

  await app.expectNoAccessibilityViolations();
});

test('Settings has no accessibility violation', async ({ app }) => {
  await app.open(getDemoAccount('parent'));
  await app.openTab('Settings');
  await expect(app.getText('Your data')).toBeVisible();

  await app.expectNoAccessibilityViolations();
});
