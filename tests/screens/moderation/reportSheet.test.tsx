import { screen } from '@testing-library/react-native';

import { buildFamily, buildLinkedParent } from '@tests/support/factories/families';
import { buildStudent } from '@tests/support/factories/users';
import { fillField, pickDate, press } from '@tests/support/interactions';
import { createFakeServer, renderApp } from '@tests/support/renderApp';

const student = buildStudent();
const parent = buildLinkedParent();

async function renderLinkedParents() {
  const server = createFakeServer();
  server.stub('GET /profiles/:id/family', () => buildFamily({ parents: [parent] }));
  const app = await renderApp({ user: student, server });
  app.navigate('LinkedParents');
  return server;
}

async function openReportSheet() {
  const server = await renderLinkedParents();
  await press('Options for Ana Torres');
  await press('Report a wrong link');
  return server;
}

test('a report carries its target, the chosen reason and the details', async () => {
  const server = await openReportSheet();

  await press('They aren’t a parent or guardian', 'radio');
  await fillField(/^Details/, 'I mistyped the email.');
  await press('Send report');

  await screen.findByText(/Thanks for telling us/);
  expect(server.listRequests('POST /reports')[0].body).toMatchObject({
    targetType: 'parent_link',
    targetId: parent.linkId,
    reason: 'They aren’t a parent or guardian\nI mistyped the email.',
  });
});

test('a report needs a reason', async () => {
  await openReportSheet();

  await press('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('“Something else” needs details', async () => {
  await openReportSheet();

  await press('Something else', 'radio');
  await press('Send report');

  expect(await screen.findByText('Tell us what happened.')).toBeOnTheScreen();
});

test('the daily limit is named and the draft is kept', async () => {
  const server = await openReportSheet();
  server.stubError('POST /reports', 429, 'report_limit_reached');

  await press('Something else', 'radio');
  await fillField(/^Details/, 'I do not know this person.');
  await press('Send report');

  expect(await screen.findByText(/50 reports today/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('I do not know this person.')).toBeOnTheScreen();
});

test('a birth date correction is requested as a report on the student’s own profile', async () => {
  const server = await renderLinkedParents();

  await press('Wrong birth date?');
  await pickDate('Your birth date', '2010-04-02');
  await fillField('What went wrong?', 'I picked the wrong year.');
  await press('Ask for a review');

  await screen.findByText(/Our team will take a look/);
  expect(server.listRequests('POST /reports')[0].body).toMatchObject({
    targetId: student.students[0].profileId,
    reason: expect.stringContaining('Apr 2, 2010'),
  });
});
