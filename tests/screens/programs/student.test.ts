import { screen } from '@testing-library/react-native';

import type { CommentResponse } from '@/api/generated';
import { buildPage } from '@tests/support/factories/pages';
import { buildProfileView } from '@tests/support/factories/profiles';
import {
  buildComment,
  buildPrivateRosterStudent,
  buildRosterStudent,
} from '@tests/support/factories/programs';
import { buildTask } from '@tests/support/factories/tasks';
import { buildLeader } from '@tests/support/factories/users';
import { fillField, press } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const STUDENT_ROUTE = 'GET /roster/students/:id';
const COMMENT_ROUTE = 'POST /profiles/:id/comments';

async function openStudent(student = buildRosterStudent()) {
  const app = await renderApp({ user: buildLeader() });
  app.server.stub(STUDENT_ROUTE, () => ({
    student: { ...student },
    profile: student.isPrivate ? null : buildProfileView(),
    tasks: student.isPrivate ? [] : [buildTask({ title: 'Cut a reel' })],
  }));
  app.navigate('RosterStudent', { profileId: student.profileId });
  return app;
}

async function sendComment(text: string) {
  await press('Comments', 'tab');
  await fillField('Comment', text);
  await press('Send comment');
}

it('shows the tracker without checkboxes', async () => {
  await openStudent();

  await screen.findByText('Cut a reel');

  expect(screen.queryByRole('checkbox', { disabled: false })).toBeNull();
});

it('explains a private profile and offers no comments', async () => {
  await openStudent(buildPrivateRosterStudent());

  await screen.findByText('This profile is private');

  expect(screen.queryByText('Comments')).toBeNull();
});

it('lists a comment once it is sent', async () => {
  const app = await openStudent();
  const comments: CommentResponse[] = [];
  app.server.stub('GET /profiles/:id/comments', () => buildPage([...comments]));
  app.server.stub(
    COMMENT_ROUTE,
    ({ body }) => void comments.push(Object.assign(buildComment(), body)),
  );

  await sendComment('Start with your bio.');

  expect(await screen.findByText('Start with your bio.')).toBeOnTheScreen();
});

it('keeps what was typed while a comment was being sent', async () => {
  const app = await openStudent();
  let finishSending: (response: unknown) => void = () => undefined;
  const response = new Promise((resolve) => (finishSending = resolve));
  app.server.stub(COMMENT_ROUTE, () => response);
  await sendComment('Start with your bio.');

  await fillField('Comment', 'Start with your bio. Then add film.');
  finishSending(buildComment());

  expect(await screen.findByDisplayValue('Then add film.')).toBeOnTheScreen();
});

it('retries a failed comment with the same text and id', async () => {
  const app = await openStudent();
  app.server.stubError(COMMENT_ROUTE, 500, 'internal_error');
  await sendComment('Start with your bio.');
  await screen.findByText(/went wrong/);

  app.server.stub(COMMENT_ROUTE, () => buildComment());
  await press('Send comment');

  await screen.findByDisplayValue('');
  const [first, second] = app.server.listRequests(COMMENT_ROUTE);
  expect(second.body).toEqual(first.body);
});

it('moves the student to another team', async () => {
  const student = buildRosterStudent();
  const app = await openStudent(student);
  app.server.stub('PATCH /roster/students/:id', ({ body }) => void Object.assign(student, body));

  await press('Student options');
  await press('Change team');
  await fillField('Team or ensemble', 'Jazz Band');
  await press('Save');

  expect(await screen.findByText('Jazz Band · Active today')).toBeOnTheScreen();
});

it('says so when the student has left the roster', async () => {
  const app = await renderApp({ user: buildLeader() });
  app.server.stubError(STUDENT_ROUTE, 404, 'not_found');

  app.navigate('RosterStudent', { profileId: 'gone' });

  expect(await screen.findByText('No longer on your roster')).toBeOnTheScreen();
});
