import { screen } from '@testing-library/react-native';

import { press, waitUntilGone } from '@tests/support/interactions';

import { renderSection } from './support';

const VISIBILITY_ROUTE = 'PUT /profiles/:id/visibility';

async function renderVisibility(options?: Parameters<typeof renderSection>[1]) {
  const app = await renderSection('Visibility', options);
  app.server.stub(VISIBILITY_ROUTE, ({ body }) => Object.assign(app.profile, body));
  return app;
}

test('a saved choice shows on the Profile tab', async () => {
  await renderVisibility();

  await press('Verified recruiters', 'radio');
  await press('Save');
  await waitUntilGone('Whatever you choose');

  expect(screen.getByText('Verified recruiters')).toBeOnTheScreen();
});

test('leaving "recruiters" warns about conversations and share links', async () => {
  await renderVisibility({ student: { visibility: 'recruiters' } });

  await press('Private', 'radio');

  expect(await screen.findByText(/share links will stop working/)).toBeOnTheScreen();
});

describe('under 13', () => {
  const asParent = { isParent: true, student: { isUnder13: true } };

  test('the student cannot choose', async () => {
    await renderVisibility({ student: { isUnder13: true, hasParent: true, canDecide: false } });

    expect(await screen.findByRole('radio', { name: 'Verified recruiters' })).toBeDisabled();
  });

  test('the parent’s save carries the text that they agreed to', async () => {
    const { server } = await renderVisibility(asParent);

    await press('Verified recruiters', 'radio');
    await press('I agree', 'checkbox');
    await press('Save');
    await screen.findByText('Visibility saved');

    expect(server.listRequests(VISIBILITY_ROUTE)[0].body).toEqual({
      visibility: 'recruiters',
      consentText: 'I agree that recruiters may see it.',
    });
  });

  test('consent to one choice does not carry over to another', async () => {
    await renderVisibility(asParent);
    await press('Program only', 'radio');
    await press('I agree', 'checkbox');

    await press('Verified recruiters', 'radio');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
