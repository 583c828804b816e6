import { format } from 'date-fns';

import { createStudent, getBirthDate } from '@tests/support/realServer/accounts';

import { expect, test } from './support/fixtures';

test('a student adds an application, shares the profile and takes the link back', async ({
  app,
  otherApp,
}) => {
  const student = await createStudent({ visibility: 'recruiters', birthDate: getBirthDate(18) });
  await app.open(student);
  await app.openTab('Tracker');
  await app.press('Applications', 'tab');
  await app.press('Add your first school');
  await app.fillField('School or program', 'Harbor University');
  await app.press('Add school');
  await app.press('Add a deadline');
  await app.pickDate('Due date', format(new Date(), 'yyyy-MM-dd'));
  await app.press('Save deadline');
  await expect(app.getText('Harbor University: application')).toBeVisible();

  await app.navigate('Tabs', { screen: 'Home' });
  await expect(app.getText('Harbor University: application')).toBeVisible();

  await app.openTab('Tracker');
  await app.press(/^Harbor University/);
  await app.press('Create a link');
  await app.press('Create link');
  const shareUrl = await app.getText(/\/share\//).innerText();
  const signedOutPage = otherApp.page;
  await signedOutPage.goto(shareUrl);
  await expect(signedOutPage.getByRole('heading', { name: student.displayName })).toBeVisible();

  await app.press('Turn off link');
  await app.press(/^Turn off$/);
  await expect(app.getText('Create a link')).toBeVisible();
  expect((await signedOutPage.reload())?.status()).toBe(404);
});
