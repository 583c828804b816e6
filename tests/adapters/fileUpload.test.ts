import { fileUploadOptions } from '@/adapters/device/fileUpload';
import { setAccessToken, setApiUrl } from '@/api/client';
import { getErrorCode, isNetworkError, isTimeoutError } from '@/api/errors';
import { importRoster } from '@/api/generated';

jest.mock('expo-file-system', () => ({ UploadType: { MULTIPART: 1 } }));

type Upload = (signal: AbortSignal) => Promise<unknown>;

function answerWith(status: number, json: object): Upload {
  return async () => ({ status, body: JSON.stringify(json), headers: {} });
}

function startImport(upload: Upload) {
  setApiUrl('https://api.example.com');
  setAccessToken('token');
  const createUploadTask = jest.fn((_url: string, { signal }: { signal: AbortSignal }) => ({
    uploadAsync: () => upload(signal),
  }));
  const file = Object.assign(new Blob(), { createUploadTask });
  const request = importRoster({
    ...fileUploadOptions,
    timeout: 1000,
    body: { file, dryRun: true, defaultGradYear: null },
  });
  return {
    createUploadTask,
    request,
    failure: request.then(
      () => undefined,
      (error: unknown) => error,
    ),
  };
}

afterEach(() => jest.useRealTimers());

it('hands the URL, the token and the present fields to the upload task', async () => {
  const { createUploadTask, request } = startImport(answerWith(200, {}));

  await request;

  expect(createUploadTask).toHaveBeenCalledWith(
    'https://api.example.com/roster/import',
    expect.objectContaining({
      headers: { Authorization: 'Bearer token' },
      parameters: { dryRun: 'true' },
    }),
  );
});

it('parses the response body', async () => {
  const { data } = await startImport(answerWith(200, { invitedCount: 3 })).request;

  expect(data).toEqual({ invitedCount: 3 });
});

it('reports a refusal with its error code', async () => {
  const { failure } = startImport(answerWith(422, { code: 'roster_file_empty' }));

  expect(getErrorCode(await failure)).toBe('roster_file_empty');
});

it('reports a lost connection as a network error', async () => {
  const { failure } = startImport(() => Promise.reject(new Error('Connection lost.')));

  expect(isNetworkError(await failure)).toBe(true);
});

it('aborts the upload at the timeout', async () => {
  jest.useFakeTimers();
  const { failure } = startImport(
    (signal) =>
      new Promise((_, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Aborted.'))),
      ),
  );

  await jest.advanceTimersByTimeAsync(1000);

  expect(isTimeoutError(await failure)).toBe(true);
});
