import { httpClient, setApiUrl } from '@/api/client';
import { errorMessages, fallbackMessages } from '@/api/errorMessages';
import { getErrorMessage, getFieldErrors } from '@/api/errors';
import { getMe } from '@/api/generated';
import { FAKE_API_URL, FakeResponse, FakeServer } from '@dev/fakeServer';

async function receiveError(status: number, body: unknown): Promise<unknown> {
  const server = new FakeServer();
  server.stub('GET /me', () => new FakeResponse(status, body));
  setApiUrl(FAKE_API_URL);
  httpClient.defaults.adapter = server.axiosAdapter;
  return getMe().catch((error: unknown) => error);
}

it('times out a request after 15 seconds', async () => {
  expect(await receiveError(500, {})).toHaveProperty('config.timeout', 15_000);
});

it('words an error by its code and never shows the technical message', async () => {
  const error = await receiveError(429, { code: 'email_locked', message: 'Technical.' });

  expect(getErrorMessage(error)).toBe(errorMessages.email_locked);
});

it('words a code from a newer server as an unexpected error', async () => {
  const error = await receiveError(409, { code: 'added_later', message: 'Technical.' });

  expect(getErrorMessage(error)).toBe(fallbackMessages.unexpected);
});

it('words a proxy’s 502 page as being offline', async () => {
  expect(getErrorMessage(await receiveError(502, '<html>'))).toBe(fallbackMessages.offline);
});

it('words the API’s own 503 by its code', async () => {
  const error = await receiveError(503, { code: 'service_unavailable', message: 'Technical.' });

  expect(getErrorMessage(error)).toBe(errorMessages.service_unavailable);
});

it('words each refused field', async () => {
  const fields = { code: 'invalid_code', email: 'value_error' };
  const error = await receiveError(422, { code: 'invalid_input', message: 'Technical.', fields });

  expect(getFieldErrors(error)).toEqual({
    code: errorMessages.invalid_code,
    email: fallbackMessages.invalidField,
  });
});
