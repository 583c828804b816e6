import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import type { Outreach } from '@/api/generated';
import { buildApplication, buildOutreach } from '@tests/support/factories/outreach';
import { buildManagedStudent, buildParent, buildStudent } from '@tests/support/factories/users';
import { returnToForeground } from '@tests/support/foreground';
import { fillField, openTab, press } from '@tests/support/interactions';
import { createFakeServer, renderApp } from '@tests/support/renderApp';

const APPLICATION_ROUTE = '/profiles/:id/applications/:applicationId';
const SHARE_LINK = { url: 'https://marquee.example/share/abc', expiresAt: '2040-01-01T12:00:00Z' };

async function renderApplications(fields: Partial<Outreach> = {}, user = buildStudent()) {
  const server = createFakeServer();
  server.stub('GET /profiles/:id/outreach', () => buildOutreach(fields));
  const app = await renderApp({ user, server });
  await openTab('Tracker');
  await press('Applications', 'tab');
  return { app, server };
}

test('a school needs a name', async () => {
  await renderApplications();
  await press('Add your first school');

  await press('Add school');

  expect(await screen.findByText('Enter the school or program.')).toBeOnTheScreen();
});

test('a retried school keeps its id', async () => {
  const { server } = await renderApplications();
  server.stubError(`PUT ${APPLICATION_ROUTE}`, 503, 'service_unavailable');
  await press('Add your first school');
  await fillField('School or program', 'Lakeview College');

  await press('Add school');
  await waitFor(() => expect(server.listRequests(`PUT ${APPLICATION_ROUTE}`)).toHaveLength(1));
  await press('Add school');

  await waitFor(() => expect(server.listRequests(`PUT ${APPLICATION_ROUTE}`)).toHaveLength(2));
  const [first, second] = server.listRequests(`PUT ${APPLICATION_ROUTE}`);
  expect(second.requestLine).toBe(first.requestLine);
});

test('a change from another device does not replace a draft', async () => {
  const application = buildApplication();
  const { server } = await renderApplications({ applications: [application] });
  await press(/^Lakeview College/);
  await press('Edit school');
  await fillField('Notes', 'Ask about housing.');
  server.stub('GET /profiles/:id/outreach', () =>
    buildOutreach({ applications: [{ ...application, contactName: 'Coach Rivera' }] }),
  );

  await returnToForeground();

  await screen.findByText('Coach Rivera', { includeHiddenElements: true });
  expect(screen.getByDisplayValue('Ask about housing.')).toBeOnTheScreen();
});

test('a minor without a parent is told why there is no link', async () => {
  await renderApplications({ applications: [buildApplication()], shareBlocker: 'needs_parent' });

  await press(/^Lakeview College/);

  expect(await screen.findByText('Under 18, a parent has to be linked first.')).toBeOnTheScreen();
});

test('a view-only parent can turn a link off', async () => {
  const application = buildApplication({ shareLink: SHARE_LINK });
  const parent = buildParent([buildManagedStudent({ canEdit: false })]);
  const { server } = await renderApplications({ applications: [application] }, parent);
  server.stub(`DELETE ${APPLICATION_ROUTE}/share-link`, () =>
    buildOutreach({ applications: [{ ...application, shareLink: null }] }),
  );
  await press(/^Lakeview College/);

  await press('Turn off link');
  await press('Turn off');

  expect(await screen.findByText('There’s no link for this school.')).toBeOnTheScreen();
});

test('the introduction opens in the mail app with its text encoded', async () => {
  const { server } = await renderApplications({ applications: [buildApplication()] });
  server.stub(`GET ${APPLICATION_ROUTE}/introduction`, () => ({
    recipient: 'coach@example.com',
    subject: 'Track & field',
    body: 'Hi,\nZoë',
    advice: 'Write any time.',
    hasShareLink: false,
  }));
  await press(/^Lakeview College/);
  await press('Write an introduction');

  await press('Edit and send');

  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(
      'mailto:coach@example.com?subject=Track%20%26%20field&body=Hi%2C%0D%0AZo%C3%AB',
    ),
  );
});

test('the résumé goes to the share sheet', async () => {
  const { app, server } = await renderApplications();
  server.stub('GET /profiles/:id/resume-link', () => ({ url: '/resume?grant=signed' }));

  await press('Save as PDF');

  await waitFor(() =>
    expect(app.adapters.fileSharing.shareRemoteFile).toHaveBeenCalledWith(
      expect.objectContaining({ url: expect.stringContaining('/resume?grant=signed') }),
    ),
  );
});

test('Home describes each week of views in words', async () => {
  const server = createFakeServer();
  server.stub('GET /profiles/:id/views', () => ({
    weeks: [{ weekStart: '2040-01-02', recruiterViewCount: 2, shareLinkOpenCount: 1 }],
    organizations: [],
  }));

  await renderApp({ user: buildStudent(), server });

  expect(await screen.findByLabelText(/2 recruiter views, 1 link open$/)).toBeOnTheScreen();
});
