import { screen } from '@testing-library/react-native';

import { deleteMe, listRosterInvitations } from '@/api/generated';
import { createStudent, createVerifiedStaffMember } from '@tests/support/realServer/accounts';
import { addToRoster } from '@tests/support/realServer/programs';
import { renderRealApp } from '@tests/support/renderRealApp';

test('11. a student who deletes their account disappears from the dashboard at once', async () => {
  const [leader, student] = await Promise.all([
    createVerifiedStaffMember('leader'),
    createStudent(),
  ]);
  await addToRoster(leader, student);
  const app = await renderRealApp({ account: leader });
  await screen.findByText(student.displayName);

  await deleteMe({ client: student.client });
  await app.restart();

  await screen.findByText('Bring in your students');
  expect(screen.queryByText(student.displayName)).toBeNull();
  expect((await listRosterInvitations({ client: leader.client })).data.items).toEqual([]);
});
