import { screen } from '@testing-library/react-native';

import type { LinkedPrograms, Me, ProgramInvitation } from '@/api/generated';
import { buildPage } from '@tests/support/factories/pages';
import {
  buildComment,
  buildLinkedProgram,
  buildLinkedPrograms,
} from '@tests/support/factories/programs';
import { buildManagedStudent, buildParent, buildStudent } from '@tests/support/factories/users';
import { fillField, press } from '@tests/support/interactions';
import { createFakeServer, renderApp } from '@tests/support/renderApp';

const LOOKUP_ROUTE = 'POST /program-invitations/lookup';
const ACCEPT_ROUTE = 'POST /program-invitations/:id/accept';
const INVITATION: ProgramInvitation = {
  id: 'invitation',
  organizationName: 'Riverside United',
  studentName: 'Leo Torres',
  team: null,
};

async function renderFamily(user: Me, programs: Partial<LinkedPrograms> = {}) {
  const server = createFakeServer();
  server.stub(LOOKUP_ROUTE, () => INVITATION);
  server.stub(ACCEPT_ROUTE, () => undefined);
  server.stub('GET /profiles/:id/programs', () => buildLinkedPrograms(programs));
  return renderApp({ user, server });
}

it('joins with a typed code', async () => {
  const app = await renderFamily(buildStudent());
  app.navigate('JoinProgram');

  await fillField('Invitation code', 'ABCDE-23456');
  await press('Continue');
  await press('Join program');

  await screen.findByText('Welcome to Riverside United!');
  expect(app.server.listRequests(ACCEPT_ROUTE)[0].body).toMatchObject({ code: 'ABCDE-23456' });
});

it('names every program that gains access to a private profile', async () => {
  const app = await renderFamily(buildStudent(), { items: [buildLinkedProgram()] });

  app.openLink('marquee://join/ABCDE-23456');

  expect(
    await screen.findByText(/Riverside United and Eastgate High will see it/),
  ).toBeOnTheScreen();
});

it('explains a used or expired link', async () => {
  const app = await renderFamily(buildStudent());
  app.server.stubError(LOOKUP_ROUTE, 404, 'program_code_invalid');

  app.openLink('marquee://join/ABCDE-23456');

  expect(await screen.findByText('This link no longer works')).toBeOnTheScreen();
});

it('joins the invited child once the parent consents', async () => {
  const child = buildManagedStudent({ displayName: 'Leo Torres', isUnder13: true });
  const app = await renderFamily(buildParent([buildManagedStudent(), child]), {
    joinConsentText: 'I agree.',
  });
  app.navigate('ProgramInvitation', { invitation: INVITATION });
  expect(await screen.findByRole('button', { name: 'Join program' })).toBeDisabled();

  await press(/I give my consent/, 'checkbox');
  await press('Join program');

  await screen.findByText('Welcome to Riverside United!');
  expect(app.server.listRequests(ACCEPT_ROUTE)[0].body).toEqual({
    profileId: child.profileId,
    consentText: 'I agree.',
  });
});

it('offers no Join button to a student under 13', async () => {
  const app = await renderFamily(buildStudent({ isUnder13: true, canDecide: false }));

  app.navigate('ProgramInvitation', { invitation: INVITATION });

  await screen.findByText(/A parent who manages Maya’s profile needs to accept/);
  expect(screen.queryByText('Join program')).toBeNull();
});

it('leaves a program after confirmation', async () => {
  const programs = { items: [buildLinkedProgram()] };
  const app = await renderFamily(buildStudent(), programs);
  app.server.stub(
    'DELETE /profiles/:id/programs/:organizationId',
    () => void (programs.items = []),
  );
  app.navigate('LinkedPrograms');

  await press('Leave Eastgate High');
  await press('Leave program');

  expect(await screen.findByText('No programs yet')).toBeOnTheScreen();
});

it('shows only the newest leader comment on Home', async () => {
  const server = createFakeServer();
  const comments = [buildComment({ body: 'Newest' }), buildComment({ body: 'Older' })];
  server.stub('GET /profiles/:id/comments', () => buildPage(comments));
  await renderApp({ user: buildStudent(), server });

  await screen.findByText('Newest');

  expect(screen.queryByText('Older')).toBeNull();
});
