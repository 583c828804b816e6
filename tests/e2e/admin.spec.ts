import { getMe } from '@/api/generated';
import {
  createPendingStaffMember,
  createStudent,
  createUniqueName,
  getDemoAccount,
} from '@tests/support/realServer/accounts';
import { createLinkedParent } from '@tests/support/realServer/families';

import { expect, test } from './support/fixtures';

test('an admin verifies one recruiter and rejects another', async ({ app }) => {
  const [verifiedName, rejectedName] = [createUniqueName('Casey'), createUniqueName('Drew')];
  const verified = await createPendingStaffMember('recruiter', { displayName: verifiedName });
  const rejected = await createPendingStaffMember('recruiter', { displayName: rejectedName });
  // The list mounts only the rows near the viewport, and other tests add rows to this queue.
  await app.page.setViewportSize({ width: 390, height: 6000 });
  await app.open(getDemoAccount('admin'));

  await app.press(`Verify ${verifiedName}`);
  await app.press('Verify account');
  await expect(app.getText(`${verifiedName} is verified`)).toBeVisible();
  await app.press(`Reject ${rejectedName}`);
  await app.press('Not on the page');
  await app.press('Reject account');
  await expect(app.getText(`We emailed ${rejectedName}`)).toBeVisible();

  expect((await getMe({ client: verified.client })).data.membership?.status).toBe('active');
  expect((await getMe({ client: rejected.client })).data.membership?.status).toBe('rejected');
});

test('a student reports a wrong parent link, and an admin removes it', async ({
  app: adminApp,
  otherApp: studentApp,
}) => {
  const student = await createStudent();
  const parentName = createUniqueName('Rick');
  const parent = await createLinkedParent(student, { displayName: parentName });
  await studentApp.open(student);
  await studentApp.navigate('LinkedParents');
  await studentApp.press(`Options for ${parentName}`);
  await studentApp.press('Report a wrong link');
  await studentApp.press('They aren’t a parent or guardian', 'radio');
  await studentApp.press('Send report');
  await expect(studentApp.getText('Thanks for telling us')).toBeVisible();

  await adminApp.page.setViewportSize({ width: 390, height: 3000 });
  await adminApp.open(getDemoAccount('admin'));
  await adminApp.openTab('Reports');
  await adminApp.press(parentName);
  await expect(adminApp.getText(`${parentName} is linked as a parent`)).toBeVisible();
  await adminApp.expectNoAccessibilityViolations();
  await adminApp.press('Resolve report');
  await adminApp.press('Remove link');
  await adminApp.press('Confirm');
  await expect(adminApp.getText('Removed, and the report is closed')).toBeVisible();

  expect((await getMe({ client: parent.client })).data.students).toEqual([]);
});
