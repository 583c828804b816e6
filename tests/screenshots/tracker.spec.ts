import { createTask } from '@/api/generated';
import { buildTask } from '@tests/support/factories/tasks';
import { createStudent, getDemoAccount } from '@tests/support/realServer/accounts';
import { fetchTasks } from '@tests/support/realServer/tasks';

import { expect, test } from './fixtures';

const TASKS_PATH = /^\/tasks$/;
const LONG_TITLE =
  'Ask Mrs. Featherstonehaugh whether the regional showcase clashes with the chemistry final';

test('student', async ({ app, capture }) => {
  await app.open(getDemoAccount('student'));
  await expect(app.getText('Up next')).toBeVisible();
  await capture('home', { small: true, tall: true });

  await app.openTab('Tracker');
  await capture('tracker', { small: true, tall: true });

  await app.press(/^Start NCAA certification/);
  await capture('task', { small: true });
});

test('parent', async ({ app, capture }) => {
  await app.open(getDemoAccount('parent'));
  await app.press(/Leo/, 'tab');
  await expect(app.getText('Up next')).toBeVisible();
  await capture('home-parent', { small: true });

  await app.openTab('Tracker');
  await capture('tracker-middle-school');
});

test('a sibling who was never opened, offline', async ({ app, capture, page }) => {
  await app.open(getDemoAccount('parent'));
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Backstroke'));
  await app.setOnline(false);
  await app.press(/Leo/, 'tab');
  await expect(app.getText('Up next')).toBeVisible();
  await capture('home-sibling-offline');
  await app.openTab('Profile');
  await capture('profile-sibling-offline');
});

test('offline before the first load', async ({ app, capture }) => {
  await app.stallRequests(/^\/(tasks|profiles)/);
  await app.open(getDemoAccount('student'));
  await app.setOnline(false);
  await capture('home-offline-uncached');
  await app.openTab('Tracker');
  await capture('tracker-offline-uncached');
});

test('custom tasks and long names', async ({ app, capture }) => {
  const student = await createStudent({ displayName: 'Maximiliana-Josephine Featherstonehaugh' });
  const body = { title: LONG_TITLE, dueDate: '2020-05-01', notes: 'She is in room 214.' };
  await createTask({ client: student.client, body });
  await app.open(student);
  await expect(app.getText('Up next')).toBeVisible();
  await capture('home-long-names', { small: true });

  await app.press(/^Ask Mrs/);
  await app.fillField(/^Notes/, 'She is in room 214 after lunch.');
  await capture('task-custom', { small: true });
  await app.press('Save changes');
  await expect(app.getText('Task saved.')).toBeVisible();
  await expect(app.getText('Task saved.')).toBeHidden();
  await app.press('Delete task');
  await capture('task-delete-dialog');
  await app.press('Cancel');

  await app.navigate('Tabs', { screen: 'Tracker' });
  await app.press('Add a task');
  await app.press('Add task');
  await capture('new-task', { small: true });
  await app.fillField('Task', 'Order a transcript');
  await app.press('Close');
  await capture('discard-dialog');
});

test('offline', async ({ app, capture }) => {
  const student = await createStudent();
  const [firstTask, secondTask] = await fetchTasks(student);
  await app.open(student);
  await expect(app.getText('Up next')).toBeVisible();
  await app.setOnline(false);
  await app.press(firstTask.title, 'checkbox');
  await capture('home-offline-undo');

  await app.getText('Nice, that’s done.').click();
  await app.openTab('Tracker');
  await capture('tracker-offline');

  await app.press(new RegExp(`^${secondTask.title}`));
  await capture('task-offline');
});

test('loading', async ({ app, capture }) => {
  await app.stallRequests(/^\/(tasks|profiles)/);
  await app.open(getDemoAccount('student'));
  await capture('home-loading');
  await app.openTab('Tracker');
  await capture('tracker-loading');
});

test('error', async ({ app, capture }) => {
  await app.failRequests(TASKS_PATH);
  await app.open(getDemoAccount('student'));
  await capture('home-error');
  await app.openTab('Tracker');
  await capture('tracker-error');
});

test('empty', async ({ app, capture }) => {
  await app.stubRequests(TASKS_PATH, { items: [], nextCursor: null });
  await app.open(getDemoAccount('student'));
  await capture('home-caught-up');
  await app.openTab('Tracker');
  await capture('tracker-empty');
  await app.navigate('TaskDetail', { taskId: buildTask().id });
  await capture('task-missing');
});
