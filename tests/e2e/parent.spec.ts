import {
  createAccount,
  createParent,
  createStudent,
  createUniqueEmail,
  getBirthDate,
} from '@tests/support/realServer/accounts';
import { waitForInvitationCode } from '@tests/support/realServer/families';
import { waitForSignInCode } from '@tests/support/realServer/signIn';
import { getTestServer } from '@tests/support/realServer/testServer';

import { expect, test } from './support/fixtures';

const GUARDIAN_STATEMENT = /parent or legal guardian/;

test('a new parent opens a child’s invitation link, signs in and accepts', async ({
  app: parentApp,
  otherApp: childApp,
}) => {
  const email = createUniqueEmail();
  await childApp.open(await createStudent({ birthDate: getBirthDate(12), gradYear: null }));
  await childApp.fillField('Parent’s email', email);
  await childApp.press('Send invitation');
  await expect(childApp.getText('Now it’s their turn')).toBeVisible();
  await childApp.expectNoAccessibilityViolations();

  await parentApp.open(undefined, `invitations/${await waitForInvitationCode(email)}`);
  await parentApp.fillField('Email', email);
  await parentApp.press('Email me a code');
  await parentApp.fillField('6-digit code', await waitForSignInCode(getTestServer(), email));
  await parentApp.fillField('Your name', 'Pat Morgan');
  await parentApp.press(GUARDIAN_STATEMENT, 'checkbox');
  await parentApp.expectNoAccessibilityViolations();
  await parentApp.press('Accept invitation');

  await expect(parentApp.page.getByRole('tab', { name: /^Riley/ })).toBeVisible();
  await parentApp.expectNoAccessibilityViolations();
  // The child's app learns of the link by polling.
  await expect(childApp.page.getByTestId('tab-Home')).toBeVisible({ timeout: 30_000 });
});

test('a parent creates a profile, and the student claims it with the typed code', async ({
  app: parentApp,
  otherApp: studentApp,
}) => {
  const student = await createAccount();
  await parentApp.open(await createParent());
  await parentApp.fillField('Student’s name', 'Noor Morgan');
  await parentApp.press('Athlete', 'radio');
  await parentApp.selectOption('Sport', 'Baseball');
  await parentApp.selectOption('Grad year', String(new Date().getFullYear() + 3));
  await parentApp.pickDate('Birth date', getBirthDate(15));
  await parentApp.press(GUARDIAN_STATEMENT, 'checkbox');
  await parentApp.press('Create profile');

  await parentApp.openTab('Settings');
  await parentApp.press('Linked parents');
  await parentApp.press('Invite your student');
  await parentApp.fillField('Noor’s email', student.email);
  await parentApp.press('Send invitation');
  await expect(parentApp.getText('Waiting for an answer')).toBeVisible();
  await parentApp.expectNoAccessibilityViolations();

  await studentApp.open(student);
  await studentApp.press('I have an invitation code');
  await studentApp.fillField('Invitation code', await waitForInvitationCode(student.email));
  await studentApp.press('Continue');
  await studentApp.press('This is me');

  await studentApp.openTab('Settings');
  await studentApp.press('Linked parents');
  await expect(studentApp.getText('Pat Morgan')).toBeVisible();
});
