import {
  createUniqueEmail,
  createUniqueName,
  getBirthDate,
  getDemoAccount,
} from '@tests/support/realServer/accounts';
import { downloadDemoClip } from '@tests/support/realServer/demoClip';

import { expect, test } from './support/fixtures';
import { PreviewApp } from './support/PreviewApp';
import { QUEUE_VIEWPORT } from './support/queueViewport';
import { signUp } from './support/signUp';
import { expectVideoToPlay, uploadVideo } from './support/video';

const BIO = 'I switch play under pressure.';

async function createVisibleStudent(app: PreviewApp, name: string) {
  await app.open();
  await signUp(app, createUniqueEmail(), 'Student');
  await app.fillField('Your name', name);
  await app.press('Athlete', 'radio');
  await app.selectOption('Sport', 'Soccer');
  await app.selectOption('Grad year', String(new Date().getFullYear() + 1));
  await app.pickDate('Birth date', getBirthDate(16));
  await app.press('Create my profile');

  await app.press('Visibility: Private');
  await app.press('Verified recruiters', 'radio');
  await app.press(/^Save$/);
  await expect(app.getText('Recruiters can find you')).toBeVisible();
}

async function createPendingRecruiter(app: PreviewApp, name: string) {
  await app.open();
  await signUp(app, createUniqueEmail(), 'Recruiter');
  await app.fillField('Your name', name);
  await app.fillField('Organization', 'Harbor College');
  await app.selectOption('Type', 'College or university');
  await app.fillField('Your title', 'Head coach');
  await app.fillField('Staff page', 'example.com/staff');
  await app.press('Send for verification');
  await expect(app.getText('We’re verifying your account')).toBeVisible();
}

async function sendMessage(app: PreviewApp, text: string) {
  await app.fillField('Message', text);
  await app.press(/^Send$/);
}

test('a new student and a new recruiter find each other and talk', async ({
  app: studentApp,
  otherApp: recruiterApp,
  browser,
}) => {
  test.slow();
  const studentName = createUniqueName('Riley');
  const recruiterName = createUniqueName('Casey');

  await test.step('both sign up', async () => {
    await createVisibleStudent(studentApp, studentName);
    await createPendingRecruiter(recruiterApp, recruiterName);
  });

  await test.step('the student writes a bio and uploads a video', async () => {
    await studentApp.press('Add Bio');
    await studentApp.fillField('Your story', BIO);
    await studentApp.press(/^Save$/);
    await expect(studentApp.getText('3 of 8 done')).toBeVisible();
    await studentApp.navigate('Media');
    await uploadVideo(studentApp, await downloadDemoClip());
    await expect(studentApp.page.getByRole('button', { name: 'Play Winning goal' })).toBeVisible();
    await studentApp.press('Back');
  });

  await test.step('an admin verifies the recruiter', async () => {
    const adminApp = new PreviewApp(await browser.newPage());
    await adminApp.page.setViewportSize(QUEUE_VIEWPORT);
    await adminApp.open(getDemoAccount('admin'));
    await adminApp.press(`Verify ${recruiterName}`);
    await adminApp.press('Verify account');
    await expect(recruiterApp.page.getByPlaceholder('Search by name')).toBeVisible();
    await adminApp.page.close();
  });

  await test.step('the recruiter finds the student, reads the bio and plays the video', async () => {
    await recruiterApp.fillField('Search by name', studentName);
    await recruiterApp.press(new RegExp(`^${studentName}`));
    await expect(recruiterApp.getText(BIO)).toBeVisible();
    await recruiterApp.press('Play Winning goal');
    await expectVideoToPlay(recruiterApp);
    await recruiterApp.press(/^(Back|Close)$/);
  });

  await test.step('the recruiter requests contact', async () => {
    await recruiterApp.press('Request contact');
    await recruiterApp.fillField('Your message', 'Could we talk about our camp?');
    await recruiterApp.press('Send request');
    await expect(recruiterApp.getText(/^Request sent$/)).toBeVisible();
  });

  await test.step('the student accepts', async () => {
    await studentApp.press(/1 new contact request/);
    await expect(studentApp.getText('Head coach · Harbor College')).toBeVisible();
    await studentApp.press(/^Accept$/);
    await expect(studentApp.getText('Bring a parent along?')).toBeVisible();
    await studentApp.press('Not now');
  });

  await test.step('both write', async () => {
    await sendMessage(studentApp, 'I would love to.');
    await recruiterApp.press(/^Message$/);
    await expect(recruiterApp.getText('I would love to.')).toBeVisible();
    await sendMessage(recruiterApp, 'It is on March 14.');
    await expect(studentApp.getText('It is on March 14.')).toBeVisible();
  });

  await test.step('a message to a closed screen counts as unread', async () => {
    await studentApp.press('Back');
    await sendMessage(recruiterApp, 'Bring your boots.');
    await expect(studentApp.getText('1 unread message')).toBeVisible();
  });
});
