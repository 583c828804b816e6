import { screen, waitFor } from '@testing-library/react-native';

import type { AccountUpdate, ExportSummary, Me } from '@/api/generated';
import { FAKE_API_URL } from '@dev/fakeServer';
import {
  buildManagedStudent,
  buildParent,
  buildRecruiter,
  buildStudent,
} from '@tests/support/factories/users';
import { fillField, openTab, press } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

async function renderSettings(user: Me) {
  const app = await renderApp({ user });
  app.server.stub('PATCH /me', ({ body }) => Object.assign(user, body as AccountUpdate));
  await openTab('Settings');
  await screen.findByText('Your data');
  return app;
}

describe('the rows', () => {
  it('show a student their profile’s visibility', async () => {
    await renderSettings(buildStudent({ visibility: 'program' }));

    expect(screen.getByRole('button', { name: 'Visibility' })).toHaveTextContent(/Program only/);
  });

  it('offer a recruiter no profile settings', async () => {
    await renderSettings(buildRecruiter());

    expect(screen.queryByText('Linked parents')).toBeNull();
  });

  it('offer a view-only parent no way to delete the profile', async () => {
    await renderSettings(buildParent([buildManagedStudent({ canExportOrDelete: false })]));

    expect(screen.queryByText('Delete Maya’s profile')).toBeNull();
  });
});

describe('a notification switch', () => {
  it('saves its new value', async () => {
    const user = buildStudent();
    await renderSettings(user);

    await press('Weekly reminder', 'switch');

    await waitFor(() => expect(user.notificationSettings.remindersEnabled).toBe(false));
  });

  it('moves back when the save fails', async () => {
    const { server } = await renderSettings(buildStudent());
    server.stubError('PATCH /me', 500, 'internal_error');

    await press('Messages', 'switch');
    await screen.findByText(/Something went wrong/);

    expect(screen.getByRole('switch', { name: 'Messages' })).toBeChecked();
  });
});

describe('the account', () => {
  it('shows a parent’s new name after saving it', async () => {
    await renderSettings(buildParent());

    await press('Account');
    await press(/^Name/);
    await fillField('Your name', 'Ana Ruiz');
    await press('Save');

    expect(await screen.findByRole('button', { name: 'Ana Ruiz' })).toBeOnTheScreen();
  });

  it('changes the email once the new address is verified', async () => {
    const user = buildParent();
    const { server, navigate } = await renderSettings(user);
    server.stub('POST /me/email/start', () => undefined);
    server.stub('POST /me/email/verify', () => ({ ...user, email: 'new@example.com' }));

    navigate('ChangeEmail');
    await fillField('New email', 'new@example.com');
    await press('Email me a code');
    await fillField('6-digit code', '008266');
    await screen.findByText(/Email changed/);

    expect(await screen.findByRole('button', { name: 'Account' })).toHaveTextContent(
      /new@example.com/,
    );
  });

  it('sends the phone’s time zone when the stored one differs', async () => {
    const { server } = await renderApp({ user: { ...buildParent(), timeZone: 'Pacific/Chatham' } });

    await waitFor(() => expect(server.listRequests('PATCH /me')).toHaveLength(1));

    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    expect(server.listRequests('PATCH /me')[0].body).toEqual({ timeZone });
  });
});

describe('an export', () => {
  const readyExport: ExportSummary = {
    id: 'export-1',
    profileId: null,
    status: 'ready',
    sizeBytes: 2048,
    createdAt: '2027-01-11T12:00:00',
    expiresAt: '2027-01-18T12:00:00',
    downloadUrl: '/exports/export-1/download?grant=expired',
  };

  it('shows progress while the server builds it', async () => {
    const { server } = await renderSettings(buildRecruiter());
    const dataExports: ExportSummary[] = [];
    server.stub('GET /exports', () => ({ items: dataExports, nextCursor: null }));
    server.stub(
      'POST /exports',
      () => void dataExports.push({ ...readyExport, status: 'pending' }),
    );

    await press('Export data');
    await press('Prepare export');

    expect(await screen.findByText(/Packing your files/)).toBeOnTheScreen();
  });

  it('goes to the share sheet from a fresh URL', async () => {
    const { server, adapters } = await renderSettings(buildRecruiter());
    const downloadUrl = '/exports/export-1/download?grant=fresh';
    server.stub('GET /exports', () => ({ items: [readyExport], nextCursor: null }));
    server.stub('GET /exports/:id', () => ({ ...readyExport, downloadUrl }));

    await press('Export data');
    await press('Save or share');

    await waitFor(() =>
      expect(adapters.fileSharing.shareRemoteFile).toHaveBeenCalledWith({
        url: `${FAKE_API_URL}${downloadUrl}`,
        fileName: 'marquee-export-2027-01-11.zip',
        mimeType: 'application/zip',
      }),
    );
  });
});

describe('deleting the account', () => {
  it('needs the acknowledgement first', async () => {
    const { navigate } = await renderSettings(buildStudent());

    navigate('DeleteAccount');

    expect(await screen.findByRole('button', { name: 'Delete account' })).toBeDisabled();
  });

  it('warns a parent about a profile that is deleted with it', async () => {
    const student = buildManagedStudent({ displayName: 'Leo Torres', isDeletedWithAccount: true });
    const { navigate } = await renderSettings(buildParent([student]));

    navigate('DeleteAccount');

    expect(await screen.findByText('Leo’s profile will be deleted too')).toBeOnTheScreen();
  });

  it('keeps the user signed in when the request fails', async () => {
    const { server, adapters, navigate } = await renderSettings(buildStudent());
    server.stubError('DELETE /me', 500, 'internal_error');
    navigate('DeleteAccount');

    await press(/I understand/, 'checkbox');
    await press('Delete account');
    await press('Delete forever');
    await screen.findByText(/Something went wrong/);

    expect(await adapters.tokenStore.load()).not.toBeNull();
  });
});
