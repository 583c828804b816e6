import { waitFor } from '@testing-library/react-native';

import { setAccessToken, subscribeToUnauthorized } from '@/api/client';
import type { UploadDetails } from '@/services/media/sendUpload';
import { UploadQueue } from '@/services/media/uploadQueue';
import { createFakeUploader } from '@tests/support/adapters/media';
import { buildMediaItem, buildPickedMedia } from '@tests/support/factories/media';

const ITEM = buildMediaItem({ status: 'uploading' });
const ACCEPTED = { status: 201, body: JSON.stringify(ITEM) };

function buildDetails(id: string): UploadDetails {
  return { id, profileId: 'profile-1', kind: 'video', title: 'Semifinal', featured: true };
}

async function startQueue(uploadIds: string[], storageKey = 'uploads') {
  const uploader = createFakeUploader();
  const onUploaded = jest.fn();
  const queue = new UploadQueue({ storageKey, uploader, onUploaded });
  await queue.start();
  for (const id of uploadIds) await queue.addUpload(buildDetails(id), buildPickedMedia());
  return { queue, uploader, onUploaded };
}

function waitForFailure(queue: UploadQueue, failure: string) {
  return waitFor(() => expect(queue.getUploads()[0]).toMatchObject({ status: 'failed', failure }));
}

describe('UploadQueue', () => {
  it('sends the details with the profile that the upload was made for', async () => {
    const { uploader } = await startQueue(['a']);

    expect(uploader.transfers[0].request.fields).toEqual({
      ...buildDetails('a'),
      featured: 'true',
    });
  });

  it('sends one file at a time', async () => {
    const { queue } = await startQueue(['a', 'b']);

    expect(queue.getUploads().map(({ status }) => status)).toEqual(['sending', 'waiting']);
  });

  it('hands over the item and deletes the file once the server accepts it', async () => {
    const { uploader, onUploaded } = await startQueue(['a']);

    uploader.transfers[0].respond(ACCEPTED);

    await waitFor(() => expect(uploader.storedFiles.size).toBe(0));
    expect(onUploaded).toHaveBeenCalledWith(ITEM);
  });

  it('goes on to the next file after a failure', async () => {
    const { uploader } = await startQueue(['a', 'b']);

    uploader.transfers[0].dropConnection();

    await waitFor(() => expect(uploader.transfers[1].request.uploadId).toBe('b'));
  });

  it('keeps the error code of a refusal', async () => {
    const { queue, uploader } = await startQueue(['a']);

    uploader.transfers[0].respond({ status: 503, body: '{"code":"storage_unavailable"}' });

    await waitForFailure(queue, 'storage_unavailable');
  });

  it('treats a proxy error page as a lost connection', async () => {
    const { queue, uploader } = await startQueue(['a']);

    uploader.transfers[0].respond({ status: 502, body: '<html>Bad Gateway</html>' });

    await waitForFailure(queue, 'connection_lost');
  });

  it('ends the session and keeps the upload when the token is refused', async () => {
    setAccessToken('expired-token');
    const { queue, uploader } = await startQueue(['a']);
    const onUnauthorized = jest.fn();
    const unsubscribe = subscribeToUnauthorized(onUnauthorized);

    uploader.transfers[0].respond({ status: 401, body: '{"code":"unauthorized"}' });

    await waitForFailure(queue, 'interrupted');
    expect(onUnauthorized).toHaveBeenCalledTimes(1);
    unsubscribe();
  });

  it('retries under the same id', async () => {
    const { queue, uploader } = await startQueue(['a']);
    uploader.transfers[0].dropConnection();
    await waitForFailure(queue, 'connection_lost');

    queue.retryUpload('a');

    await waitFor(() => expect(uploader.transfers[1].request.fields.id).toBe('a'));
  });

  it('aborts the transfer of a removed upload', async () => {
    const { queue, uploader } = await startQueue(['a']);

    await queue.removeUpload('a');

    expect(uploader.transfers[0].request.signal.aborted).toBe(true);
  });

  it('restores an unfinished upload as failed', async () => {
    await startQueue(['a']);

    const { queue } = await startQueue([]);

    expect(queue.getUploads()).toMatchObject([
      { id: 'a', status: 'failed', failure: 'interrupted' },
    ]);
  });

  it('does not restore the uploads of another user', async () => {
    await startQueue(['a']);

    const { queue } = await startQueue([], 'other-user');

    expect(queue.getUploads()).toEqual([]);
  });

  it('starts no further transfer once stopped', async () => {
    const { queue, uploader } = await startQueue(['a', 'b']);

    queue.stop();
    await queue.removeUpload('a');

    expect(uploader.transfers).toHaveLength(1);
  });

  it('deletes every stored file at sign-out', async () => {
    const { queue, uploader } = await startQueue(['a', 'b']);

    await queue.removeAllUploads();

    expect(uploader.storedFiles.size).toBe(0);
  });
});
