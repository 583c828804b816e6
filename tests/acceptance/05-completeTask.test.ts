import { screen, waitFor } from '@testing-library/react-native';

import { listCheckboxLabels } from '@tests/screens/tracker/support';
import { openTab, press } from '@tests/support/interactions';
import { createStudent } from '@tests/support/realServer/accounts';
import { fetchTasks } from '@tests/support/realServer/tasks';
import { renderRealApp } from '@tests/support/renderRealApp';

test('5. checking a task makes it done and moves the next task up on Home', async () => {
  const student = await createStudent();
  const titles = (await fetchTasks(student)).map(({ title }) => title);
  await renderRealApp({ account: student });
  await waitFor(() => expect(listCheckboxLabels()).toEqual(titles.slice(0, 3)));
  await openTab('Tracker');
  await screen.findByRole('heading', { name: 'Tracker' });

  await press(titles[0], 'checkbox');

  await waitFor(async () => expect((await fetchTasks(student))[0].status).toBe('done'));
  await openTab('Home');
  await waitFor(() => expect(listCheckboxLabels()).toEqual(titles.slice(1, 4)));
});
