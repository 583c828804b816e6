import { createStudent } from '@tests/support/realServer/accounts';
import { fetchTasks } from '@tests/support/realServer/tasks';

import { expect, test } from './support/fixtures';

test('a student adds a task, annotates it and checks it off offline', async ({ app }) => {
  const student = await createStudent();
  await app.open(student);
  await app.openTab('Tracker');

  await app.press('Add a task');
  await app.fillField('Task', 'Buy cleats');
  await app.selectOption('Stage', 'Register');
  await app.pickDate('Due date', '2020-05-01');
  await app.press('Add task');
  await app.press(/^Buy cleats/);
  await app.fillField(/^Notes/, 'Size 8');
  await app.press('Save changes');
  await expect(app.getText('Task saved.')).toBeVisible();
  await app.expectNoAccessibilityViolations();
  await app.press('Back');

  await app.setOnline(false);
  await app.press('Buy cleats', 'checkbox');
  await expect(app.getText('Done today · waiting to sync')).toBeVisible();
  await app.setOnline(true);

  await expect
    .poll(async () => (await fetchTasks(student))[0])
    .toMatchObject({ title: 'Buy cleats', stage: 'register', notes: 'Size 8', status: 'done' });
});
