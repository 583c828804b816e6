import { deleteMe } from '@/api/generated';
import { createStudent, createVerifiedStaffMember } from '@tests/support/realServer/accounts';
import { addToRoster, buildRosterCsv, inviteToRoster } from '@tests/support/realServer/programs';
import { waitForEmail } from '@tests/support/realServer/signIn';
import { getTestServer } from '@tests/support/realServer/testServer';

import { expect, test } from './support/fixtures';

test('a leader imports a roster, and a student joins and receives a comment live', async ({
  app,
  otherApp,
}) => {
  const [leader, student] = await Promise.all([
    createVerifiedStaffMember('leader'),
    createStudent(),
  ]);
  const buffer = Buffer.from(buildRosterCsv([[student.displayName, 'riley@']]));

  await test.step('the leader fixes a row and sends the invite', async () => {
    await app.open(leader);
    await app.press('Import a roster');
    await app.pickFile(() => app.press('Choose a file'), {
      name: 'roster.csv',
      mimeType: 'text/csv',
      buffer,
    });
    await expect(app.getText('“riley@” is not an email address.')).toBeVisible();
    await app.expectNoAccessibilityViolations();
    await app.press(/Row 2/);
    await app.fillField('Student email', student.email);
    await app.press('Save row');
    await app.press('Send 1 invite');
    await expect(app.getText('1 invite on the way')).toBeVisible();
  });

  await test.step('the student joins through the emailed link', async () => {
    const [linkPath] = await waitForEmail(getTestServer(), student.email, /join\/[\w-]+/);
    await otherApp.open(student, linkPath);
    await expect(otherApp.getText(/so Harbor Youth Club will see it/)).toBeVisible();
    await otherApp.expectNoAccessibilityViolations();
    await otherApp.press('Join program');
    await expect(otherApp.getText('Program only')).toBeVisible();
  });

  await test.step('a comment reaches the student’s open Home screen', async () => {
    await app.open(leader);
    await expect(app.getText(student.displayName)).toBeVisible();
    await app.expectNoAccessibilityViolations();
    await app.press(new RegExp(student.displayName));
    await app.press('Comments', 'tab');
    await app.fillField('Comment', 'Start with your bio.');
    await app.press('Send comment');
    await expect(otherApp.getText('Start with your bio.')).toBeVisible();
  });
});

test('a leader removes a student from the roster', async ({ app }) => {
  const [leader, student] = await Promise.all([
    createVerifiedStaffMember('leader'),
    createStudent(),
  ]);
  await addToRoster(leader, student);
  await app.open(leader);

  await app.press(new RegExp(student.displayName));
  await app.press('Student options');
  await app.press('Remove from roster');
  await app.press(/^Remove$/);

  await expect(app.getText('Bring in your students')).toBeVisible();
});

test('a deleted student leaves an open roster at once', async ({ app }) => {
  const leader = await createVerifiedStaffMember('leader');
  const student = await createStudent();
  await addToRoster(leader, student);
  await app.open(leader);
  await expect(app.getText(student.displayName)).toBeVisible();

  await deleteMe({ client: student.client });

  await expect(app.getText('Bring in your students')).toBeVisible();
});

test('a leader resends an invite and then withdraws it', async ({ app }) => {
  const leader = await createVerifiedStaffMember('leader');
  const student = await createStudent();
  await inviteToRoster(leader, student);
  await app.open(leader);
  await app.press('See invitations');

  await app.press(student.displayName);
  await app.press(/^Resend$/);
  await expect(app.getText('Invite sent again.')).toBeVisible();
  await app.press(student.displayName);
  await app.press('Withdraw invite');
  await app.press(/^Withdraw$/);

  await expect(app.getText('No invites waiting')).toBeVisible();
});
