import {
  createAccount,
  createParent,
  createStudent,
  getBirthDate,
  getDemoAccount,
} from '@tests/support/realServer/accounts';
import {
  createLinkedParent,
  sendParentInvitation,
  waitForInvitationCode,
} from '@tests/support/realServer/families';

import { expect, test } from './fixtures';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Okonkwo';
const LONG_EMAIL = 'maximiliana.featherstonehaugh.okonkwo@example.com';

function createChild() {
  return createStudent({ displayName: 'Leo Marsh', birthDate: getBirthDate(11), gradYear: null });
}

test('parent-invite step', async ({ app, capture }) => {
  await app.open(await createChild());
  await expect(app.getText('Nobody can see your profile')).toBeVisible();
  await capture('invite-step', { small: true });

  await app.fillField('Parent’s email', LONG_EMAIL);
  await app.press('Send invitation');
  await expect(app.getText('Invitation sent')).toBeVisible();
  await expect(app.getText('Invitation sent')).toBeHidden();
  await capture('invite-step-waiting', { small: true });

  await app.press('Wrong birth date?');
  await capture('birth-date-help');
});

test('accepting an invitation', async ({ app, capture }) => {
  const account = await createAccount();
  await sendParentInvitation(await createChild(), account.email);
  await app.open(account);
  await expect(app.getText('Review invitation')).toBeVisible();
  await capture('role-choice-invited');

  await app.press('I have an invitation code');
  await app.fillField('Invitation code', 'WRONG-CODE2');
  await app.press('Continue');
  await expect(app.getText('may have expired or been used')).toBeVisible();
  await capture('enter-code-error', { small: true });

  await app.fillField('Invitation code', await waitForInvitationCode(account.email));
  await app.press('Continue');
  await expect(app.getText('You decide who sees it')).toBeVisible();
  await capture('review-invitation', { small: true });

  await app.navigate('InvitationLink', { code: 'WRONG-CODE2' });
  await expect(app.getText('This link no longer works')).toBeVisible();
  await capture('link-expired');
});

test('a child with a parent', async ({ app, capture }) => {
  const child = await createChild();
  await createLinkedParent(child);
  await app.open(child);
  await expect(app.getText('Up next')).toBeVisible();
  await capture('child-home');
  await app.navigate('Visibility');
  await capture('child-visibility');
  await app.navigate('LinkedParents');
  await capture('child-linked-parents');
});

test('adding a student', async ({ app, capture }) => {
  await app.open(await createParent());
  await expect(app.getText('Start a new profile')).toBeVisible();
  await capture('add-student', { small: true, tall: true });

  await app.fillField('Student’s name', 'Noor Morgan');
  await app.press('Creative', 'radio');
  await app.press('Create profile');
  await capture('add-student-invalid');

  await app.selectOption('Discipline', 'Dance');
  await app.selectOption('Grad year', String(new Date().getFullYear() + 3));
  await app.pickDate('Birth date', getBirthDate(15));
  await app.press(/parent or legal guardian/, 'checkbox');
  await app.press('Create profile');
  await app.openTab('Settings');
  await app.press('Linked parents');
  await capture('linked-parents-unclaimed');
  await app.press('Invite your student');
  await capture('invite-student-sheet');
});

test('a parent’s students', async ({ app, capture }) => {
  await app.open(getDemoAccount('parent'));
  await app.press('Leo Torres', 'tab');
  await capture('switcher', { small: true });

  await app.navigate('LinkedParents');
  await expect(app.getText('Ana Torres (you)')).toBeVisible();
  await capture('linked-parents-under-13');

  await app.press('Invite a parent');
  await capture('invite-parent-sheet', { small: true });
});

test('a student’s parents', async ({ app, capture }) => {
  const student = await createStudent();
  await createLinkedParent(student, { displayName: 'Pat Morgan' });
  await createLinkedParent(student, { displayName: LONG_NAME, canEdit: false });
  await sendParentInvitation(student, LONG_EMAIL);
  await app.open(student);
  await app.navigate('LinkedParents');
  await expect(app.getText('Your parents')).toBeVisible();
  await capture('linked-parents', { small: true });

  await app.press(`Options for ${LONG_EMAIL}`);
  await capture('invitation-options');
  await app.press('Close');

  await app.press(`Options for ${LONG_NAME}`);
  await app.press('Report a wrong link');
  await capture('report-sheet', { small: true });
});

test('no linked parent', async ({ app, capture }) => {
  await app.open(await createStudent());
  await app.navigate('LinkedParents');
  await expect(app.getText('No parent linked yet')).toBeVisible();
  await capture('linked-parents-empty');
});

test('linked parents without data', async ({ app, capture }) => {
  await app.stallRequests(/\/family$/);
  await app.open(getDemoAccount('student'));
  await app.navigate('LinkedParents');
  await capture('linked-parents-loading');

  await app.setOnline(false);
  await capture('linked-parents-offline');
});

test('linked parents after an error', async ({ app, capture }) => {
  await app.failRequests(/\/family$/);
  await app.open(getDemoAccount('student'));
  await app.navigate('LinkedParents');
  await expect(app.getText('That didn’t load')).toBeVisible();
  await capture('linked-parents-error');
});
