import { getProfileView } from '@/api/generated';
import { createStudent, getDemoAccount } from '@tests/support/realServer/accounts';

import { expect, test } from './support/fixtures';

const BIO = 'I love <b>switching play</b> under pressure.';

test('a student builds a profile and lets recruiters find it', async ({ app }) => {
  const student = await createStudent();
  await app.open(student);
  await expect(app.getText('2 of 8 done')).toBeVisible();

  await app.press('Add Position');
  await app.press('Midfielder');
  await app.fillField('City', 'Austin');
  await app.selectOption('State', 'Texas');
  await app.expectNoAccessibilityViolations();
  await app.press(/^Save$/);
  await expect(app.getText('4 of 8 done')).toBeVisible();

  await app.press('Add GPA');
  await app.fillField('GPA', '3.8');
  await app.press(/^Save$/);
  await app.press('Add Bio');
  await app.fillField('Your story', BIO);
  await app.press(/^Save$/);
  await app.press('Add Award');
  await app.fillField('Award', 'All-District');
  await app.press(/^Save$/);
  await app.press('Back');
  await expect(app.getText('87%')).toBeVisible();

  await app.press('Visibility: Private');
  await app.press('Verified recruiters', 'radio');
  await app.press(/^Save$/);
  await expect(app.getText('Recruiters can find you')).toBeVisible();

  await app.openTab('Profile');
  await app.press('Preview');
  await expect(app.getText(BIO)).toBeVisible();
  await app.expectNoAccessibilityViolations();

  const { data: recruiterView } = await getProfileView({
    client: getDemoAccount('recruiter').client,
    path: { profile_id: student.profileId },
  });
  expect(recruiterView).toMatchObject({
    positionOrFocus: ['Midfielder'],
    location: 'Austin, TX',
    gpa: 3.8,
    awards: [{ title: 'All-District' }],
  });
});
