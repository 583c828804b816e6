import { screen } from '@testing-library/react-native';

import {
  buildAdmin,
  buildLeader,
  buildParent,
  buildRecruiter,
  buildStudent,
} from '@tests/support/factories/users';
import { renderApp } from '@tests/support/renderApp';

const FAMILY_TABS = ['Home', 'Profile', 'Tracker', 'Inbox', 'Settings'];

it.each([
  ['student', buildStudent(), FAMILY_TABS],
  ['parent', buildParent(), FAMILY_TABS],
  ['recruiter', buildRecruiter(), ['Discover', 'Saved', 'Inbox', 'Settings']],
  ['leader', buildLeader(), ['Roster', 'Import', 'Settings']],
  ['admin', buildAdmin(), ['Accounts', 'Reports', 'Settings']],
])('shows the tabs of the %s role', async (_role, user, expectedTabs) => {
  await renderApp({ user });

  const tabs = await screen.findAllByTestId(/^tab-/);

  expect(tabs.map((tab) => tab.props.testID)).toEqual(expectedTabs.map((name) => `tab-${name}`));
});

it('shows no tabs to a parent who has no student', async () => {
  await renderApp({ user: buildParent([]) });

  await screen.findByRole('button', { name: 'Account options' });

  expect(screen.queryByTestId(/^tab-/)).toBeNull();
});
