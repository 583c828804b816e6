import { screen } from '@testing-library/react-native';

import { getProfile, updateBasicsSection } from '@/api/generated';
import { fillField, press } from '@tests/support/interactions';
import { createStudent } from '@tests/support/realServer/accounts';
import { renderRealApp } from '@tests/support/renderRealApp';

test('2. adding a bio to a profile with 4 of 8 items shows 62%', async () => {
  const student = await createStudent();
  const request = { client: student.client, path: { profile_id: student.profileId } };
  const { basics } = (await getProfile(request)).data.sections;
  const body = { ...basics, positionOrFocus: ['Forward'], city: 'Austin', state: 'TX' };
  await updateBasicsSection({ ...request, body });
  await renderRealApp({ account: student });
  await screen.findByText('4 of 8 done');

  await press('Add Bio');
  await fillField('Your story', 'I love switching play under pressure.');
  await press('Save');

  expect(await screen.findByText('62%')).toBeOnTheScreen();
});
