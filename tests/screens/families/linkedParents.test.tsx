import { screen } from '@testing-library/react-native';

import type { Family, Me } from '@/api/generated';
import {
  buildFamily,
  buildLinkedParent,
  buildSentInvitation,
} from '@tests/support/factories/families';
import { buildManagedStudent, buildParent, buildStudent } from '@tests/support/factories/users';
import { fillField, press } from '@tests/support/interactions';
import { createFakeServer, renderApp } from '@tests/support/renderApp';

async function renderLinkedParents(user: Me, family: Family) {
  const server = createFakeServer();
  server.stub('GET /profiles/:id/family', () => family);
  const app = await renderApp({ user, server });
  app.navigate('LinkedParents');
  return server;
}

test('a student invites a view-only parent', async () => {
  const route = 'POST /profiles/:id/parent-invitations';
  const server = await renderLinkedParents(buildStudent(), buildFamily());
  server.stub(route, () => buildSentInvitation());

  await press('Invite a parent');
  await fillField('Parent’s email', 'Luis@Example.com');
  await press('View only', 'radio');
  await press('Send invitation');

  await screen.findByText('Invitation sent');
  expect(server.listRequests(route)[0].body).toMatchObject({
    email: 'luis@example.com',
    canEdit: false,
  });
});

test('a parent invites a student to claim the profile', async () => {
  const parent = buildParent([buildManagedStudent({ hasAccount: false })]);
  const family = buildFamily({ parents: [buildLinkedParent()], canInviteStudent: true });
  const server = await renderLinkedParents(parent, family);
  server.stub('POST /profiles/:id/claim-invitations', () => {
    family.invitations = [buildSentInvitation({ kind: 'student_claim', email: 'm@example.com' })];
    return family.invitations[0];
  });

  await press('Invite your student');
  await fillField('Maya’s email', 'm@example.com');
  await press('Send invitation');

  expect(await screen.findByText('m@example.com')).toBeOnTheScreen();
});

test('a view-only parent is offered no invitation', async () => {
  const family = buildFamily({ parents: [buildLinkedParent()], canInviteParent: false });
  await renderLinkedParents(buildParent(), family);

  await screen.findByText('Maya’s parents');

  expect(screen.queryByText('Invite a parent')).toBeNull();
});

test('a minor can report a parent link but not remove it', async () => {
  await renderLinkedParents(buildStudent(), buildFamily({ parents: [buildLinkedParent()] }));

  await press('Options for Ana Torres');

  expect(await screen.findByText('Report a wrong link')).toBeOnTheScreen();
  expect(screen.queryByText('Remove parent')).toBeNull();
});

test('an adult student removes a parent', async () => {
  const family = buildFamily({ parents: [buildLinkedParent({ canRemove: true })] });
  const server = await renderLinkedParents(buildStudent({ isMinor: false }), family);
  server.stub('DELETE /profiles/:id/parents/:linkId', () => {
    family.parents = [];
  });

  await press('Options for Ana Torres');
  await press('Remove parent');
  await press('Remove');

  expect(await screen.findByText('No parent linked yet')).toBeOnTheScreen();
});

test('the last parent of an under-13 student is warned before leaving', async () => {
  const parent = buildParent([buildManagedStudent({ isUnder13: true })]);
  const family = buildFamily({ parents: [buildLinkedParent({ isCaller: true, canRemove: true })] });
  await renderLinkedParents(parent, family);

  await press('Options for Ana Torres');
  await press('Leave this profile');

  expect(await screen.findByText(/deleted after 90 days/)).toBeOnTheScreen();
});

test('a parent who leaves their only student is asked to add one', async () => {
  const parent = buildParent();
  const family = buildFamily({ parents: [buildLinkedParent({ isCaller: true, canRemove: true })] });
  const server = await renderLinkedParents(parent, family);
  server.stub('DELETE /profiles/:id/parents/:linkId', () => {
    server.stub('GET /me', () => ({ ...buildParent([]), id: parent.id }));
  });

  await press('Options for Ana Torres');
  await press('Leave this profile');
  await press('Leave');

  expect(await screen.findByText('Start a new profile')).toBeOnTheScreen();
});

test('the only manager of a profile is told why they cannot leave', async () => {
  const family = buildFamily({ parents: [buildLinkedParent({ isCaller: true })] });
  await renderLinkedParents(buildParent([buildManagedStudent({ hasAccount: false })]), family);

  await press('Options for Ana Torres');

  expect(await screen.findByText(/Nobody else manages this profile/)).toBeOnTheScreen();
});
