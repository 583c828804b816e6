import { screen } from '@testing-library/react-native';

import type { ContactStatus } from '@/api/generated';
import { createRecruiterServer } from '@tests/screens/discovery/renderRecruiterApp';
import { buildProfileCard } from '@tests/support/factories/discovery';
import { fillField, press } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

import { recruiter, student } from './stubbedInbox';

const [{ profileId }] = student.students;

async function openRequestSheet() {
  const server = createRecruiterServer([buildProfileCard({ id: profileId })]);
  server.addUser(student);
  server.stub('GET /profiles/:id/contact-status', ({ state }): ContactStatus => {
    const requestId = state.messaging.requests.at(0)?.id ?? null;
    return { state: requestId ? 'pending' : 'available', requestId, cooldownEndsAt: null };
  });
  const app = await renderApp({ user: recruiter, server });
  app.navigate('RecruiterProfile', { profileId });
  await press('Request contact');
  return server;
}

test('a sent request replaces the button', async () => {
  const server = await openRequestSheet();

  await fillField('Your message', ' Could we talk? ');
  await press('Send request');

  expect(await screen.findByRole('button', { name: 'Request sent' })).toBeOnTheScreen();
  expect(server.state.messaging.requests).toMatchObject([{ message: 'Could we talk?' }]);
});

test('a blank request is not sent', async () => {
  const server = await openRequestSheet();

  await press('Send request');

  expect(await screen.findByText('Write a short note.')).toBeOnTheScreen();
  expect(server.listRequests('POST /requests')).toEqual([]);
});

test('the daily limit shows its message and keeps the draft', async () => {
  const server = await openRequestSheet();
  server.stubError('POST /requests', 429, 'request_limit_reached');

  await fillField('Your message', 'Could we talk?');
  await press('Send request');

  expect(await screen.findByText(/limit of 20 contact requests a day/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Could we talk?')).toBeOnTheScreen();
});
