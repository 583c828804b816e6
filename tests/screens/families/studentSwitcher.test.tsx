import { screen } from '@testing-library/react-native';

import { buildFamily, buildLinkedParent } from '@tests/support/factories/families';
import { buildManagedStudent, buildParent, buildStudent } from '@tests/support/factories/users';
import { press } from '@tests/support/interactions';
import { createFakeServer, renderApp } from '@tests/support/renderApp';

const maya = buildManagedStudent();
const leo = buildManagedStudent({ displayName: 'Leo Torres' });

test('other screens follow the student that a parent selects', async () => {
  const server = createFakeServer();
  server.stub('GET /profiles/:id/family', () => buildFamily({ parents: [buildLinkedParent()] }));
  const app = await renderApp({ user: buildParent([maya, leo]), server });

  await press('Leo Torres', 'tab');
  app.navigate('LinkedParents');

  expect(await screen.findByText('Leo’s parents')).toBeOnTheScreen();
});

test('the selection survives a restart', async () => {
  const app = await renderApp({ user: buildParent([maya, leo]) });
  await press('Leo Torres', 'tab');

  await app.restart();

  expect(await screen.findByRole('tab', { name: 'Leo Torres', selected: true })).toBeOnTheScreen();
});

test('a student has no switcher', async () => {
  await renderApp({ user: buildStudent() });

  await screen.findByTestId('tab-Home');

  expect(screen.queryByLabelText('Add a student')).toBeNull();
});
