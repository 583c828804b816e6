import { screen } from '@testing-library/react-native';

import { searchProfiles } from '@/api/generated';
import { openTab, press } from '@tests/support/interactions';
import { createStudent, getDemoAccount } from '@tests/support/realServer/accounts';
import { renderRealApp } from '@tests/support/renderRealApp';

async function searchByName(name: string): Promise<string[]> {
  const { client } = getDemoAccount('recruiter');
  const { data } = await searchProfiles({ client, query: { name } });
  return data.items.map(({ displayName }) => displayName);
}

async function deleteAccountInSettings() {
  await openTab('Settings');
  await press('Delete account');
  await press(/I understand/, 'checkbox');
  await press('Delete account');
  await press('Delete forever');
  await screen.findByText('Email me a code');
}

it('removes a student from search as soon as they delete their account', async () => {
  const student = await createStudent({ visibility: 'recruiters' });
  expect(await searchByName(student.displayName)).toEqual([student.displayName]);
  await renderRealApp({ account: student });

  await deleteAccountInSettings();

  expect(await searchByName(student.displayName)).toEqual([]);
});
