import { File, Paths, UploadTask } from 'expo-file-system';

import { uploader } from '@/adapters/device/uploader';

const UPLOAD_ID = 'upload-1';
const RESPONSE = { status: 201, body: '{}', headers: {} };

const storedFile = new File(Paths.document, 'uploads', UPLOAD_ID);
const createUploadTask = jest.spyOn(File.prototype, 'createUploadTask');
jest.spyOn(UploadTask.prototype, 'uploadAsync').mockResolvedValue(RESPONSE);

function storePickedFile(content: string) {
  const file = new File(Paths.cache, 'picked.mov');
  file.write(content);
  const pickedFile = { uri: file.uri, name: file.name, mimeType: file.type, sizeBytes: file.size };
  return uploader.storeFile(UPLOAD_ID, pickedFile);
}

function sendStoredFile(onProgress = jest.fn()) {
  return uploader.sendFile({
    uploadId: UPLOAD_ID,
    url: 'https://api.example.com/media',
    headers: { Authorization: 'Bearer token' },
    fields: { title: 'Semifinal' },
    signal: new AbortController().signal,
    onProgress,
  });
}

beforeEach(() => storePickedFile('first'));

it('moves the picked file out of the cache directory', () => {
  expect(storedFile.textSync()).toBe('first');
  expect(new File(Paths.cache, 'picked.mov').exists).toBe(false);
});

it('replaces the file of an upload that is chosen again', async () => {
  await storePickedFile('second');

  expect(storedFile.textSync()).toBe('second');
});

it('deletes idempotently', async () => {
  await uploader.deleteFile(UPLOAD_ID);
  await uploader.deleteFile(UPLOAD_ID);

  expect(storedFile.exists).toBe(false);
});

it('sends the stored file as the multipart field `file`', async () => {
  await sendStoredFile();

  expect(createUploadTask.mock.contexts[0].uri).toBe(storedFile.uri);
  expect(createUploadTask).toHaveBeenCalledWith(
    'https://api.example.com/media',
    expect.objectContaining({
      fieldName: 'file',
      headers: { Authorization: 'Bearer token' },
      parameters: { title: 'Semifinal' },
    }),
  );
});

it('reports progress as a count of sent bytes', async () => {
  const onProgress = jest.fn();
  await sendStoredFile(onProgress);

  createUploadTask.mock.lastCall?.[1]?.onProgress?.({ bytesSent: 3, totalBytes: 5 });

  expect(onProgress).toHaveBeenCalledWith(3);
});
