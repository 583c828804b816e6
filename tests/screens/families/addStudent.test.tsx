import { screen } from '@testing-library/react-native';

import { buildManagedStudent, buildParent } from '@tests/support/factories/users';
import { fillField, pickDate, press, selectOption } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const CREATE_ROUTE = 'POST /profiles';
const GUARDIAN_STATEMENT = /parent or legal guardian/;

async function fillProfile() {
  await fillField('Student’s name', 'Leo Torres');
  await press('Athlete', 'radio');
  await selectOption('Sport', 'Soccer');
  await selectOption('Grad year', String(new Date().getFullYear() + 5));
  await pickDate('Birth date', '2015-04-02');
}

test('a sibling is added from the switcher and selected', async () => {
  const parent = buildParent();
  const leo = buildManagedStudent({ displayName: 'Leo Torres' });
  const { server } = await renderApp({ user: parent });
  server.stub(CREATE_ROUTE, () => {
    server.stub('GET /me', () => ({ ...parent, students: [...parent.students, leo] }));
    return { profileId: leo.profileId };
  });

  await press('Add a student');
  await fillProfile();
  await press(GUARDIAN_STATEMENT, 'checkbox');
  await press('Create profile');

  expect(await screen.findByRole('tab', { name: 'Leo Torres', selected: true })).toBeOnTheScreen();
  expect(screen.queryByText(/Discard/)).toBeNull();
});

test('no profile is created without the guardian statement', async () => {
  const { server } = await renderApp({ user: buildParent([]) });

  await fillProfile();
  await press('Create profile');

  expect(await screen.findByText('Please confirm this to continue.')).toBeOnTheScreen();
  expect(server.listRequests(CREATE_ROUTE)).toHaveLength(0);
});

test('a refusal keeps the draft', async () => {
  const { server } = await renderApp({ user: buildParent([]) });
  server.stubError(CREATE_ROUTE, 409, 'student_limit_reached');

  await fillProfile();
  await press(GUARDIAN_STATEMENT, 'checkbox');
  await press('Create profile');

  expect(await screen.findByText(/up to 20 students/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Leo Torres')).toBeOnTheScreen();
});
