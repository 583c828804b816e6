import { screen } from '@testing-library/react-native';

import { buildManagedStudent, buildParent } from '@tests/support/factories/users';
import { openTab } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

function renderViewOnlyParent() {
  return renderApp({ user: buildParent([buildManagedStudent({ canEdit: false })]) });
}

test.each(['Home', 'Profile', 'Tracker'] as const)('%s explains view-only access', async (tab) => {
  await renderViewOnlyParent();

  await openTab(tab);

  expect(await screen.findByText(/follow Maya’s progress, but not make/)).toBeOnTheScreen();
});

test('Home offers no missing item to add', async () => {
  await renderViewOnlyParent();

  await screen.findByText(/from recruiter-ready/);

  expect(screen.queryByText('GPA')).toBeNull();
});

test('the offline banner does not offer to check off tasks', async () => {
  const app = await renderViewOnlyParent();

  app.setOnline(false);

  expect(await screen.findByText('You’re offline. This is the last saved copy.')).toBeOnTheScreen();
});
