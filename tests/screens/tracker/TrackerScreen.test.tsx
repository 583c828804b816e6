import { screen, waitFor } from '@testing-library/react-native';

import type { NewTask } from '@/api/generated';
import { Checkbox } from '@/components/ui/fields/Checkbox';
import { buildTask } from '@tests/support/factories/tasks';
import { buildManagedStudent, buildParent } from '@tests/support/factories/users';
import { fillField, openTab, pickDate, press } from '@tests/support/interactions';
import { createFakeServer } from '@tests/support/renderApp';

import { listCheckboxLabels, renderWithTasks } from './support';

// Each task row renders one Checkbox, so the spy's calls count row renders.
jest.mock('@/components/ui/fields/Checkbox', () => {
  const actual = jest.requireActual('@/components/ui/fields/Checkbox');
  return { ...actual, Checkbox: jest.fn(actual.Checkbox) };
});

async function openTracker(options?: Parameters<typeof renderWithTasks>[0]) {
  const app = await renderWithTasks(options);
  await screen.findByText('Up next');
  await openTab('Tracker');
  await screen.findByRole('heading', { name: 'Tracker' });
  return app;
}

test('groups tasks by stage', async () => {
  await openTracker();

  expect(listCheckboxLabels()).toEqual([
    'Cut a reel',
    'Add your GPA',
    'Email coaches',
    'Join the NCAA',
  ]);
});

test('a checked task advances its stage', async () => {
  await openTracker();

  await press('Cut a reel', 'checkbox');

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Prepare' })).toHaveAccessibilityValue({
    now: 50,
  });
});

test('checking a task re-renders no other row', async () => {
  const { serverTasks, waitUntilCached } = await openTracker();
  jest.mocked(Checkbox).mockClear();

  await press('Add your GPA', 'checkbox');
  await waitFor(() => expect(serverTasks[3].status).toBe('done'));
  await waitUntilCached('"status":"done"');

  const renderedLabels = jest.mocked(Checkbox).mock.calls.map(([{ label }]) => label);
  expect(new Set(renderedLabels)).toEqual(new Set(['Add your GPA']));
});

test('shows tasks completed on earlier days only on request', async () => {
  const doneAt = '2020-01-01T12:00:00Z';
  await openTracker({ tasks: [{ title: 'Open' }, { title: 'Finished', status: 'done', doneAt }] });
  expect(listCheckboxLabels()).toEqual(['Open']);

  await press('Show all 2 in Prepare');

  await waitFor(() => expect(listCheckboxLabels()).toEqual(['Open', 'Finished']));
});

test('recovers from a failed load with Retry', async () => {
  const server = createFakeServer();
  server.stubError('GET /tasks', 500, 'internal_error');
  await renderWithTasks({ server });
  await openTab('Tracker');
  await screen.findByRole('heading', { name: 'Tracker' });
  await screen.findByRole('button', { name: 'Retry' });
  server.removeStub('GET /tasks');

  await press('Retry');

  expect(await screen.findByText('Cut a reel')).toBeOnTheScreen();
});

test('adds a custom task', async () => {
  const { server } = await openTracker();
  server.stub('POST /tasks', ({ body }) => {
    const { id, profileId, title, dueDate } = body as Required<NewTask>;
    return buildTask({ id, profileId: profileId ?? '', title, dueDate, templateCode: null });
  });

  await press('Add a task');
  await fillField('Task', 'Buy cleats');
  await pickDate('Due date', '2039-05-01');
  await press('Add task');

  expect(await screen.findByRole('checkbox', { name: 'Buy cleats' })).toBeOnTheScreen();
  expect(screen.getByText('Due May 1, 2039')).toBeOnTheScreen();
});

test('a custom task needs a name', async () => {
  await openTracker();

  await press('Add a task');
  await press('Add task');

  expect(await screen.findByText('Give your task a name.')).toBeOnTheScreen();
});

test('a refused custom task keeps its draft and names the limit', async () => {
  const { server } = await openTracker();
  server.stubError('POST /tasks', 409, 'task_limit_reached');

  await press('Add a task');
  await fillField('Task', 'Buy cleats');
  await press('Add task');

  expect(await screen.findByText(/limit of 500 tasks/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Buy cleats')).toBeOnTheScreen();
});

test('a view-only parent cannot check or add tasks', async () => {
  await openTracker({ user: buildParent([buildManagedStudent({ canEdit: false })]) });

  expect(screen.getByRole('checkbox', { name: 'Cut a reel' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Add a task' })).toBeNull();
});

test('a refused checkmark is reverted and explained', async () => {
  const { server } = await openTracker();
  server.stubError('PATCH /tasks/:id', 403, 'read_only_access');

  await press('Cut a reel', 'checkbox');

  expect(await screen.findByText(/A checkmark wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Cut a reel' })).not.toBeChecked();
});
