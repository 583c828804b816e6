import { screen } from '@testing-library/react-native';

import { getProfile } from '@/api/generated';
import { fillField, openTab, press } from '@tests/support/interactions';
import { createStudent } from '@tests/support/realServer/accounts';
import { renderRealApp } from '@tests/support/renderRealApp';

test('3. a grad year seven years out shows an error and saves nothing', async () => {
  const currentYear = new Date().getFullYear();
  const student = await createStudent();
  const request = { client: student.client, path: { profile_id: student.profileId } };
  const expectedSections = (await getProfile(request)).data.sections;
  await renderRealApp({ account: student });
  await openTab('Profile');
  await press(/^Basics/);

  await fillField('City', 'Austin');
  await fillField('Grad year', String(currentYear + 7));
  await press('Save');

  const expectedError = `Enter a year from ${currentYear} to ${currentYear + 6}.`;
  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect((await getProfile(request)).data.sections).toEqual(expectedSections);
});
