import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import type { TaskResponse } from '@/api/generated';
import { navigationRef } from '@/navigation/navigationRef';
import { fillField, pickDate, press, waitUntilGone } from '@tests/support/interactions';

import { renderWithTasks } from './support';

async function openTask(fields: Partial<TaskResponse> = {}) {
  const app = await renderWithTasks({ tasks: [fields] });
  await press(/Write your bio/);
  await screen.findByRole('heading', { name: 'Task' });
  return { ...app, serverTask: app.serverTasks[0] };
}

test('shows the guidance', async () => {
  await openTask({ guidance: 'Write the way you talk.' });

  expect(screen.getByText('Write the way you talk.')).toBeOnTheScreen();
});

test('checks the task', async () => {
  const { serverTask } = await openTask();

  await press('Write your bio', 'checkbox');

  await waitFor(() => expect(serverTask.status).toBe('done'));
});

test('saves a due date and notes', async () => {
  const { serverTask } = await openTask();

  await pickDate('Due date', '2040-03-01');
  await fillField(/^Notes/, 'Ask Mom to read it');
  await press('Save changes');

  await screen.findByText('Task saved.');
  expect(serverTask).toMatchObject({ dueDate: '2040-03-01', notes: 'Ask Mom to read it' });
});

test('saving a due date keeps notes that a parent wrote meanwhile', async () => {
  const { serverTask } = await openTask();
  serverTask.notes = 'From Mom';

  await pickDate('Due date', '2040-03-01');
  await press('Save changes');

  expect(await screen.findByDisplayValue('From Mom')).toBeOnTheScreen();
});

test('a failed save keeps the draft', async () => {
  const { server } = await openTask();
  server.stubError('PATCH /tasks/:id', 500, 'internal_error');

  await fillField(/^Notes/, 'My draft');
  await press('Save changes');

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('My draft')).toBeOnTheScreen();
});

test('asks before discarding unsaved notes', async () => {
  await openTask();
  await fillField(/^Notes/, 'My draft');
  await screen.findByText('Save changes');

  await press('Back');

  expect(await screen.findByRole('button', { name: /Discard/ })).toBeOnTheScreen();
});

test('opens the related profile section', async () => {
  await openTask({ section: 'bio' });

  await press(/Open Bio/);

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'ProfileSection',
      params: { section: 'bio' },
    }),
  );
});

test('a deadline opens its application', async () => {
  const applicationId = randomUUID();
  await openTask({ templateCode: null, section: null, applicationId });

  await press('Open this application');

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Application',
      params: { applicationId },
    }),
  );
});

test('opens the official link', async () => {
  await openTask({ linkLabel: 'Common App', linkUrl: 'https://www.commonapp.org/' });

  await press(/Common App/);

  expect(Linking.openURL).toHaveBeenCalledWith('https://www.commonapp.org/');
});

test('deletes a custom task after confirmation', async () => {
  const { server } = await openTask({ templateCode: null });
  server.stub('DELETE /tasks/:id', () => undefined);

  await press('Delete task');
  await press('Delete');

  await waitUntilGone('Write your bio');
  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('a template task cannot be deleted', async () => {
  await openTask();

  expect(screen.queryByRole('button', { name: 'Delete task' })).toBeNull();
});

test('notes are read-only while offline', async () => {
  const app = await openTask({ notes: 'Ask Mom' });

  app.setOnline(false);

  expect(await screen.findByText('Ask Mom')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Ask Mom')).toBeNull();
});
