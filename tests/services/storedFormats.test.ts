import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { buildSettings } from '@/config/buildSettings';
import { UploadQueue } from '@/services/media/uploadQueue';
import { MessageOutbox } from '@/services/messaging/messageOutbox';
import { openUserQueryCache } from '@/services/queryCache';
import { TaskQueue } from '@/services/tracker/taskQueue';
import { getUserStorageKey } from '@/services/userStorage';
import { createFakeUploader } from '@tests/support/adapters/media';

// The literals are what version 1.0.0 writes, and every later version finds them on users' phones.
// When a format changes, migrate the old one in the app and leave its literal here.

async function storeValue(name: string, value: unknown): Promise<string> {
  await AsyncStorage.setItem(`marquee:maya:${name}`, JSON.stringify(value));
  return getUserStorageKey('maya', name);
}

it('replays a checkmark stored by version 1.0.0', async () => {
  const change = {
    profileId: 'profile-1',
    taskId: 'task-1',
    status: 'done',
    changedAt: '2027-01-11T09:00:00.000Z',
  };
  const sendChange = jest.fn();
  const queue = new TaskQueue({ storageKey: await storeValue('taskQueue', [change]), sendChange });

  await queue.start();

  await waitFor(() => expect(sendChange).toHaveBeenCalledWith(change));
  queue.stop();
});

it('restores an upload stored by version 1.0.0', async () => {
  const details = {
    id: 'upload-1',
    profileId: 'profile-1',
    kind: 'video',
    title: 'Semifinal',
    featured: true,
  };
  const upload = { ...details, status: 'waiting', sizeBytes: 5, sentBytes: 0, failure: null };
  const storageKey = await storeValue('uploadQueue', [upload]);
  const queue = new UploadQueue({
    storageKey,
    uploader: createFakeUploader(),
    onUploaded: jest.fn(),
  });

  await queue.start();

  expect(queue.getUploads()).toMatchObject([details]);
});

it('restores an unsent message stored by version 1.0.0', async () => {
  const message = { id: 'message-1', requestId: 'request-1', body: 'See you Friday.' };
  const storageKey = await storeValue('messageOutbox', [{ ...message, failure: null }]);
  const outbox = new MessageOutbox({ storageKey, deliverMessage: jest.fn() });

  await outbox.start();

  expect(outbox.getMessages()).toMatchObject([message]);
});

it('discards a query cache stored by another version, whose responses may differ', async () => {
  jest.replaceProperty(buildSettings, 'version', '1.1.0');
  const query = {
    queryKey: ['profile'],
    queryHash: '["profile"]',
    state: { data: 'saved', dataUpdatedAt: 1, status: 'success' },
  };
  const clientState = { mutations: [], queries: [query] };
  await storeValue('queries', { buster: '1.0.0', timestamp: 1, clientState });

  const cache = await openUserQueryCache('maya');

  expect(cache.queryClient.getQueryData(['profile'])).toBeUndefined();
  cache.close();
});
