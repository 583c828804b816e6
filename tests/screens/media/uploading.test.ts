import { act, screen, waitFor } from '@testing-library/react-native';

import type { PickedMedia } from '@/adapters/media';
import { buildPickedMedia, MEGABYTE } from '@tests/support/factories/media';
import { buildManagedStudent, buildParent } from '@tests/support/factories/users';
import { fillField, press, waitUntilGone } from '@tests/support/interactions';
import type { TestApp } from '@tests/support/mountApp';

import { renderMediaScreen } from './renderMediaScreen';

async function pickMedia(app: TestApp, fields: Partial<PickedMedia> = {}) {
  app.adapters.cameraRoll.setNextMedia(buildPickedMedia(fields));
  await press('Add media');
  await press('Camera roll');
}

async function startUpload(app: TestApp) {
  await pickMedia(app);
  await press('Upload');
}

describe('Choosing a file', () => {
  it.each([
    [{ mimeType: 'audio/mpeg', sizeBytes: 101 * MEGABYTE }, /Recordings can be up to 100 MB/],
    [{ mimeType: 'image/heic', sizeBytes: 21 * MEGABYTE }, /Images can be up to 20 MB/],
    [{ mimeType: 'application/pdf', sizeBytes: 21 * MEGABYTE }, /PDFs can be up to 20 MB/],
    [{ durationSeconds: 601 }, /Videos can be up to 10 minutes. Trim/],
    [{ name: 'season.zip', mimeType: 'application/zip' }, 'That file type won’t work'],
    [{ sizeBytes: 0 }, 'That file is empty'],
  ])('refuses %j', async (fields, expectedMessage) => {
    await pickMedia(await renderMediaScreen(), fields);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('recognizes a HEIC photo that has a generic type', async () => {
    const file = { name: 'mural.HEIC', mimeType: 'application/octet-stream', sizeBytes: MEGABYTE };

    await pickMedia(await renderMediaScreen(), file);

    expect(await screen.findByText('Add an image')).toBeOnTheScreen();
  });

  it('refuses a 41st item before the picker opens', async () => {
    await renderMediaScreen({ items: Array.from({ length: 40 }, () => ({})) });

    await press('Add media');

    expect(await screen.findByText('Your profile is full')).toBeOnTheScreen();
  });

  it('explains that uploads need a connection', async () => {
    const app = await renderMediaScreen();
    app.setOnline(false);

    await press('Add media');

    expect(await screen.findByText(/^Uploads need a connection/)).toBeOnTheScreen();
  });

  it('asks for a title when the camera named the file', async () => {
    await pickMedia(await renderMediaScreen(), { name: 'IMG_3582.mov' });

    await press('Upload');

    expect(await screen.findByText('Give it a title.')).toBeOnTheScreen();
  });

  it('asks the family to confirm that a document has no contact details', async () => {
    const app = await renderMediaScreen();
    app.adapters.filePicker.setNextFile('transcript.pdf', 'application/pdf', '%PDF-');
    await press('Add media');
    await press('Files');

    await press('Upload');

    expect(await screen.findByText(/Check the document first/)).toBeOnTheScreen();
    expect(app.adapters.uploader.transfers).toEqual([]);
  });
});

describe('Uploading', () => {
  it('sends the typed title and features the first item', async () => {
    const app = await renderMediaScreen();
    await pickMedia(app);
    await fillField('Title', 'Winning goal');
    await press('Upload');

    await app.completeTransfer();

    expect(app.server.state.media.items).toMatchObject([{ title: 'Winning goal', featured: true }]);
  });

  it('shows progress', async () => {
    const app = await renderMediaScreen();
    await startUpload(app);
    const { request } = await app.waitForTransfer();

    act(() => request.onProgress(141 * MEGABYTE));

    expect(await screen.findByText('141 MB of 220 MB')).toBeOnTheScreen();
  });

  it('makes the item playable when processing ends', async () => {
    const app = await renderMediaScreen();
    await startUpload(app);
    await app.completeTransfer();
    await screen.findByText('Getting it ready…');

    app.server.state.media.items[0].status = 'ready';

    expect(await screen.findByRole('button', { name: 'Play State semifinal' })).toBeOnTheScreen();
  });

  it('continues after the student leaves the screen', async () => {
    const app = await renderMediaScreen();
    await startUpload(app);
    await app.waitForTransfer();
    await press('Back');

    await app.completeTransfer();

    await waitFor(() => expect(app.adapters.uploader.storedFiles.size).toBe(0));
    expect(app.server.state.media.items).toHaveLength(1);
  });

  it('can be canceled', async () => {
    const app = await renderMediaScreen();
    await startUpload(app);

    await press('Cancel State semifinal');
    await press('Cancel upload');

    await waitUntilGone('State semifinal');
    expect(app.adapters.uploader.storedFiles.size).toBe(0);
  });

  it('offers Retry after a dropped connection, even after a restart', async () => {
    const app = await renderMediaScreen();
    await startUpload(app);
    (await app.waitForTransfer()).dropConnection();
    await screen.findByText('Connection dropped');
    await app.restart();
    app.navigate('Media');

    await press('Retry State semifinal');
    await app.completeTransfer(1);

    expect(await screen.findByText('Getting it ready…')).toBeOnTheScreen();
  });

  it('says that the phone is offline instead of offering Retry', async () => {
    const app = await renderMediaScreen();
    await startUpload(app);
    const transfer = await app.waitForTransfer();

    app.setOnline(false);
    transfer.dropConnection();

    expect(await screen.findByText(/You’re offline. It’s saved here/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry State semifinal' })).toBeNull();
  });

  it('is retried with a new title after the server refuses the old one', async () => {
    const app = await renderMediaScreen();
    await startUpload(app);
    const refusal = { code: 'invalid_input', fields: { title: 'contains_contact_details' } };
    (await app.waitForTransfer()).respond({ status: 422, body: JSON.stringify(refusal) });

    await press('Retry State semifinal');
    await fillField('Title', 'Semifinal');
    await press('Save');

    expect((await app.waitForTransfer(1)).request.fields.title).toBe('Semifinal');
  });

  it('reports its failure on another screen', async () => {
    const app = await renderMediaScreen();
    await startUpload(app);
    const transfer = await app.waitForTransfer();
    app.navigate('Tabs');

    transfer.dropConnection();

    expect(await screen.findByText(/“State semifinal” didn’t upload/)).toBeOnTheScreen();
  });

  it('drops an interrupted upload that did reach the server', async () => {
    const app = await renderMediaScreen();
    await startUpload(app);
    await app.waitForTransfer();
    await app.restart();
    await app.completeTransfer();

    app.navigate('Media');

    expect(await screen.findByText('Getting it ready…')).toBeOnTheScreen();
    expect(app.adapters.uploader.storedFiles.size).toBe(0);
  });

  it('replaces a file that the server could not use', async () => {
    const app = await renderMediaScreen({
      items: [{ title: 'Full game', status: 'failed', failureReason: 'unreadable' }],
    });
    app.adapters.cameraRoll.setNextMedia(buildPickedMedia());

    await press('Retry Full game');
    await press('Camera roll');
    await press('Upload');
    await app.completeTransfer();

    expect(app.server.state.media.items).toMatchObject([
      { title: 'Full game', status: 'uploading' },
    ]);
  });

  it('stays with its student when a parent switches to a sibling', async () => {
    const maya = buildManagedStudent();
    const leo = buildManagedStudent({ displayName: 'Leo Torres' });
    const app = await renderMediaScreen({ user: buildParent([maya, leo]) });
    await startUpload(app);
    await app.waitForTransfer();
    await press('Back');
    await press('Leo Torres', 'tab');

    await app.completeTransfer();

    expect(app.server.state.media.items).toMatchObject([{ profileId: maya.profileId }]);
  });
});
