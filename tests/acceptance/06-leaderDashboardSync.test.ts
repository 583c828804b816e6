import { screen, waitFor } from '@testing-library/react-native';

import { press } from '@tests/support/interactions';
import { createStudent, createVerifiedStaffMember } from '@tests/support/realServer/accounts';
import { addToRoster } from '@tests/support/realServer/programs';
import { fetchTasks } from '@tests/support/realServer/tasks';
import { renderRealApp } from '@tests/support/renderRealApp';

test('6. a task checked offline shows on the leader dashboard after reconnection', async () => {
  const [leader, student] = await Promise.all([
    createVerifiedStaffMember('leader'),
    createStudent(),
  ]);
  await addToRoster(leader, student);
  const tasks = await fetchTasks(student);
  const studentApp = await renderRealApp({ account: student });
  await screen.findByText(tasks[0].title);

  studentApp.setOnline(false);
  await press(tasks[0].title, 'checkbox');
  await screen.findByText('You’re offline. 1 checkmark will sync later.');
  studentApp.setOnline(true);
  await waitFor(async () => {
    expect((await fetchTasks(student)).map(({ status }) => status)).toContain('done');
  });
  screen.unmount();

  await renderRealApp({ account: leader });
  expect(await screen.findByText(`1/${tasks.length}`)).toBeOnTheScreen();
});
