import { screen } from '@testing-library/react-native';

import { searchProfiles } from '@/api/generated';
import { fillField, pickDate, press, selectOption } from '@tests/support/interactions';
import {
  createStudent,
  createUniqueEmail,
  createUniqueName,
  getBirthDate,
  getDemoAccount,
} from '@tests/support/realServer/accounts';
import { renderRealApp } from '@tests/support/renderRealApp';
import { signUpThroughUi } from '@tests/support/signUp';

test('1. a 12-year-old reaches the parent-invite step and is not findable in search', async () => {
  const displayName = createUniqueName('Robin');
  // A visible namesake proves that the search itself works.
  const namesake = await createStudent({ displayName, visibility: 'recruiters' });
  await renderRealApp();
  await signUpThroughUi(createUniqueEmail());

  await press('Student', 'radio');
  await press('Continue');
  await fillField('Your name', displayName);
  await press('Athlete', 'radio');
  await selectOption('Sport', 'Baseball');
  await selectOption('Grad year', String(new Date().getFullYear() + 6));
  await pickDate('Birth date', getBirthDate(12));
  await press('Create my profile');

  expect(await screen.findByLabelText('Parent’s email')).toBeOnTheScreen();
  expect(screen.queryByTestId('tab-Home')).toBeNull();
  const { client } = getDemoAccount('recruiter');
  const { data } = await searchProfiles({ client, query: { name: displayName } });
  expect(data.items.map(({ id }) => id)).toEqual([namesake.profileId]);
});
