import { createStudent, getBirthDate } from '@tests/support/realServer/accounts';
import { createLinkedParent, sendParentInvitation } from '@tests/support/realServer/families';

import { expect, test } from './support/fixtures';

test('a parent’s consent makes a 12-year-old visible, which the child cannot change', async ({
  app: parentApp,
  otherApp: childApp,
}) => {
  const child = await createStudent({ birthDate: getBirthDate(12), gradYear: null });
  await parentApp.open(await createLinkedParent(child));

  await parentApp.press('Visibility: Private');
  await parentApp.press('Verified recruiters', 'radio');
  await parentApp.press('I agree', 'checkbox');
  await parentApp.press(/^Save$/);
  await expect(parentApp.getText('Visibility saved')).toBeVisible();

  await childApp.open(child);
  await childApp.press('Visibility: Recruiters can find you');
  await expect(childApp.page.getByRole('radio', { name: 'Private' })).toBeDisabled();
});

test('a parent who leaves one of two students continues with the other', async ({ app }) => {
  const firstStudent = await createStudent({ displayName: 'Noor Morgan' });
  const secondStudent = await createStudent({ displayName: 'Theo Morgan' });
  const parent = await createLinkedParent(firstStudent);
  await sendParentInvitation(secondStudent, parent.email);
  await app.open(parent);
  await app.press(/Theo invited you/);
  await app.press(/parent or legal guardian/, 'checkbox');
  await app.press('Accept invitation');
  await expect(app.getText('Theo’s profile')).toBeVisible();

  await app.navigate('LinkedParents');
  await app.press('Options for Pat Morgan');
  await app.press('Leave this profile');
  await app.press(/^Leave$/);

  await expect(app.getText('Noor’s profile')).toBeVisible();
  await expect(app.page.getByRole('tab', { name: 'Theo Morgan' })).toBeHidden();
});
