import { screen } from '@testing-library/react-native';

import { press } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

jest.mock('@/screens/settings/SupportScreen', () => ({
  SupportScreen() {
    throw new Error('Render failed.');
  },
}));

afterEach(() => jest.restoreAllMocks());

it('recovers from a render error with a restart', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await renderApp();
  app.navigate('Support');

  await press('Restart Marquee');

  expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
});
