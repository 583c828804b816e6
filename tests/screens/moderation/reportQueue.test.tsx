import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import type { ReportedProfile, Suspension } from '@/api/generated';
import { buildReport } from '@tests/support/factories/moderation';
import { buildAdmin } from '@tests/support/factories/users';
import { openTab, pickDate, press } from '@tests/support/interactions';
import { createFakeServer, renderApp } from '@tests/support/renderApp';

const RESOLVE_ROUTE = 'POST /admin/reports/:id/resolve';

async function renderQueue(report = buildReport()) {
  const server = createFakeServer();
  server.stub('GET /admin/reports', ({ query }) => ({
    items: report.status === query.status ? [report] : [],
    nextCursor: null,
  }));
  server.stub('GET /admin/reports/:id', () => report);
  server.stub(RESOLVE_ROUTE, () => void (report.status = 'closed'));
  await renderApp({ user: buildAdmin(), server });
  await openTab('Reports');
  return server;
}

async function openReport(report = buildReport()) {
  const server = await renderQueue(report);
  await press(new RegExp(report.subjectName));
  return server;
}

function buildReportedProfile(): ReportedProfile {
  const link = {
    id: randomUUID(),
    parentName: 'Rick Dalton',
    canEdit: true,
    guardianStatement: 'I am the guardian.',
    createdAt: new Date().toISOString(),
  };
  return { displayName: 'Maya Torres', birthDate: '2010-04-02', parentLinks: [link], media: [] };
}

test('a report shows its evidence', async () => {
  await openReport(buildReport({ evidence: 'Meet me after practice.' }));

  expect(await screen.findByText('Meet me after practice.')).toBeOnTheScreen();
});

test.each([
  ['Dismiss report', 'dismissed'],
  ['Remove content', 'content_removed'],
  ['Suspend account', 'suspended'],
])('“%s” closes the report as %s', async (label, resolution) => {
  const server = await openReport();

  await press('Resolve report');
  await press(label);
  await press('Confirm');

  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
  expect(server.listRequests(RESOLVE_ROUTE)[0].body).toEqual({ resolution });
});

test('only the resolutions that the server allows are offered', async () => {
  await openReport(buildReport({ allowedResolutions: ['dismissed'] }));

  await press('Resolve report');

  expect(await screen.findByText('Dismiss report')).toBeOnTheScreen();
  expect(screen.queryByText('Suspend account')).toBeNull();
});

test('a corrected birth date is sent as a calendar date', async () => {
  const route = 'PUT /admin/reports/:id/birth-date';
  const server = await openReport(buildReport({ profile: buildReportedProfile() }));
  server.stub(route, () => undefined);

  await press('Correct birth date');
  await pickDate('Birth date', '2015-04-02');
  await press('Save birth date');

  await screen.findByText('Birth date corrected');
  expect(server.listRequests(route)[0].body).toEqual({ birthDate: '2015-04-02' });
});

test('a wrong parent link is removed', async () => {
  const profile = buildReportedProfile();
  const server = await openReport(buildReport({ targetType: 'profile', profile }));
  server.stub('DELETE /admin/reports/:id/parent-links/:linkId', () => {
    profile.parentLinks = [];
  });

  await press('Unlink Rick Dalton');
  await press('Unlink');

  expect(await screen.findByText('No parent is linked')).toBeOnTheScreen();
});

test('a reinstated account leaves the suspended list', async () => {
  const items: Suspension[] = [
    {
      id: randomUUID(),
      displayName: 'Rick Dalton',
      role: 'recruiter',
      suspendedAt: new Date().toISOString(),
    },
  ];
  const server = await renderQueue();
  server.stub('GET /admin/suspensions', () => ({ items, nextCursor: null }));
  server.stub('POST /admin/suspensions/:id/reinstate', () => void items.pop());

  await press('Suspended', 'tab');
  await press('Reinstate Rick Dalton');
  await press('Reinstate');

  expect(await screen.findByText('Nobody is suspended')).toBeOnTheScreen();
});
