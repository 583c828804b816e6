import { screen, waitFor } from '@testing-library/react-native';

import { buildProfileCard, buildSavedState } from '@tests/support/factories/discovery';
import { fillField, openTab, press, waitUntilGone } from '@tests/support/interactions';

import { renderRecruiterApp } from './renderRecruiterApp';

async function openProfile(name = 'Maya Torres') {
  await press(new RegExp(`^${name} ·`));
  await screen.findByText(`The story of ${name}`);
}

it('marks the result as viewed after a visit', async () => {
  await renderRecruiterApp([buildProfileCard()]);
  await openProfile();

  await press('Back');

  expect(await screen.findByText('Viewed')).toBeOnTheScreen();
});

it('keeps the filters and the results while they refresh after a visit', async () => {
  const { server } = await renderRecruiterApp([buildProfileCard()]);
  await press('Has video');
  await openProfile();
  server.stub('GET /discover', () => new Promise(() => undefined));

  await press('Back');

  expect(await screen.findByRole('button', { name: 'Remove Has video' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Maya Torres ·/ })).toBeOnTheScreen();
});

it('moves to the next and the previous result', async () => {
  await renderRecruiterApp([buildProfileCard(), buildProfileCard({ displayName: 'Zoe Park' })]);
  await openProfile();

  await press('Next student');
  expect(await screen.findByText('The story of Zoe Park')).toBeOnTheScreen();

  await press('Previous student');
  expect(await screen.findByText('The story of Maya Torres')).toBeOnTheScreen();
});

it('still moves to the next saved student after removing the open one', async () => {
  const { server } = await renderRecruiterApp([
    buildProfileCard({ saved: buildSavedState() }),
    buildProfileCard({ displayName: 'Zoe Park', saved: buildSavedState() }),
  ]);
  await openTab('Saved');
  await openProfile();

  await press('Remove from Saved');
  await waitFor(() => expect(server.listRequests('DELETE /saved-profiles/:id')).toHaveLength(1));
  await press('Next student');

  expect(await screen.findByText('The story of Zoe Park')).toBeOnTheScreen();
});

it('saves a student who is followed', async () => {
  const card = buildProfileCard();
  await renderRecruiterApp([card]);
  await openProfile();

  await press('Follow');

  await screen.findByRole('button', { name: 'Remove from Saved' });
  await waitFor(() => expect(card.saved?.followed).toBe(true));
});

it('keeps the note draft when saving fails', async () => {
  const { server } = await renderRecruiterApp([buildProfileCard()]);
  server.stubError('PUT /saved-profiles/:id', 500, 'internal_error');
  await openProfile();

  await press('Add a note on Maya Torres');
  await fillField('Note', 'Quick feet');
  await press('Save note');

  await screen.findByText(/went wrong/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Quick feet');
});

it('asks before discarding a typed note', async () => {
  await renderRecruiterApp([buildProfileCard()]);
  await openProfile();
  await press('Add a note on Maya Torres');
  await fillField('Note', 'Quick feet');

  await press('Close');
  await press('Keep editing');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Quick feet');
});

it('drops a result whose profile is no longer available', async () => {
  const { server } = await renderRecruiterApp([buildProfileCard()]);
  await screen.findByText('Maya Torres');
  server.state.discovery.cards = [];

  await press(/^Maya Torres ·/);
  await screen.findByText('This profile isn’t available');
  await press('Go back');

  await waitUntilGone('Maya Torres');
});
