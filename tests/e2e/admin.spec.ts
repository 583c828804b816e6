import { randomUUID } from 'node:crypto';

import { createReport, getMe, listProfileMedia, searchProfiles } from '@/api/generated';
import {
  createPendingStaffMember,
  createStudent,
  createUniqueName,
  getBirthDate,
  getDemoAccount,
  type StudentAccount,
} from '@tests/support/realServer/accounts';
import { downloadDemoClip } from '@tests/support/realServer/demoClip';
import { createLinkedParent } from '@tests/support/realServer/families';

import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';
import { QUEUE_VIEWPORT } from './support/queueViewport';
import { expectVideoToPlay, uploadVideo } from './support/video';

async function openQueues(app: PreviewApp) {
  await app.page.setViewportSize(QUEUE_VIEWPORT);
  await app.open(getDemoAccount('admin'));
}

/** Reports `student` as the demo recruiter, and opens that report as the admin. */
async function openProfileReport(app: PreviewApp, { profileId, displayName }: StudentAccount) {
  await createReport({
    client: getDemoAccount('recruiter').client,
    body: { id: randomUUID(), targetType: 'profile', targetId: profileId, reason: 'Please check' },
  });
  await openQueues(app);
  await app.openTab('Reports');
  await app.press(displayName);
}

async function countSearchResults({ displayName }: StudentAccount): Promise<number> {
  const { client } = getDemoAccount('recruiter');
  const { data } = await searchProfiles({ client, query: { name: displayName } });
  return data.items.length;
}

test('an admin verifies one recruiter and rejects another', async ({ app }) => {
  const [verifiedName, rejectedName] = [createUniqueName('Casey'), createUniqueName('Drew')];
  const verified = await createPendingStaffMember('recruiter', { displayName: verifiedName });
  const rejected = await createPendingStaffMember('recruiter', { displayName: rejectedName });
  await openQueues(app);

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

  await openQueues(adminApp);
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

test('a suspension hides a student until an admin reinstates them', async ({ app }) => {
  const student = await createStudent({ visibility: 'recruiters' });
  await openProfileReport(app, student);

  await app.press('Resolve report');
  await app.press('Suspend account');
  await app.press('Confirm');
  await expect(app.getText(`${student.displayName} is suspended`)).toBeVisible();
  expect(await countSearchResults(student)).toBe(0);

  await app.press('Suspended', 'tab');
  await app.press(`Reinstate ${student.displayName}`);
  await app.press(/^Reinstate$/);
  await expect(app.getText(`${student.displayName} is reinstated`)).toBeVisible();
  expect(await countSearchResults(student)).toBe(1);
});

test('a birth date corrected to under 13 takes the student out of search', async ({ app }) => {
  const student = await createStudent({ visibility: 'recruiters' });
  await openProfileReport(app, student);

  await app.press('Correct birth date');
  await app.pickDate('Birth date', getBirthDate(12));
  await app.press('Save birth date');

  await expect(app.getText('12 years old')).toBeVisible();
  expect(await countSearchResults(student)).toBe(0);
});

test('an admin plays a reported video and deletes it', async ({ app, otherApp: studentApp }) => {
  const student = await createStudent({ visibility: 'recruiters' });
  await studentApp.open(student);
  await studentApp.navigate('Media');
  await uploadVideo(studentApp, await downloadDemoClip());
  await expect(studentApp.page.getByRole('button', { name: 'Play Winning goal' })).toBeVisible();
  await openProfileReport(app, student);

  await app.press('Play Winning goal');
  await expectVideoToPlay(app);
  await app.press('Back');
  await app.press('Delete Winning goal');
  await app.press(/^Delete$/);
  await expect(app.getText(/^Deleted$/)).toBeVisible();

  const { client, profileId } = student;
  const { data } = await listProfileMedia({ client, path: { profile_id: profileId } });
  expect(data.items).toEqual([]);
});
