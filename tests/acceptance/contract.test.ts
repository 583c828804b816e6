// Sends the same requests to the in-memory server and to the real one, and expects the same answers.
import { isAxiosError } from 'axios';

import { getErrorCode, getErrorStatus, getFieldErrors } from '@/api/errors';
import {
  deleteMe,
  getMe,
  searchProfiles,
  signOut,
  startSignIn,
  uploadMedia,
  verifySignIn,
  type Me,
} from '@/api/generated';
import { createClient, type Client } from '@/api/generated/client';
import { zMe } from '@/api/generated/zod.gen';
import { FAKE_API_URL, FakeServer } from '@dev/fakeServer';
import { getSignInCode } from '@dev/fakeServer/routes/accounts';
import { buildRecruiter, buildStudent } from '@tests/support/factories/users';
import { createUniqueEmail, getDemoAccount } from '@tests/support/realServer/accounts';
import { createApiClient, waitForSignInCode } from '@tests/support/realServer/signIn';
import { getTestServer } from '@tests/support/realServer/testServer';

const MEGABYTE = 1024 * 1024;

interface ServerUnderTest {
  createClient(token?: string): Client;
  readSignInCode(email: string): Promise<string>;
  studentClient: Client;
  pendingRecruiterClient: Client;
}

function connectToFakeServer(): ServerUnderTest {
  const server = new FakeServer();
  const createFakeClient = (token?: string) =>
    createClient({
      baseURL: FAKE_API_URL,
      adapter: server.axiosAdapter,
      throwOnError: true,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    });
  const createUserClient = (user: Me) => createFakeClient(server.addUser(user));

  return {
    createClient: createFakeClient,
    readSignInCode: async (email) => getSignInCode(server.state, email),
    studentClient: createUserClient(buildStudent()),
    pendingRecruiterClient: createUserClient(buildRecruiter({ status: 'pending' })),
  };
}

function connectToRealServer(): ServerUnderTest {
  const urls = getTestServer();
  return {
    createClient: (token) => createApiClient(urls.apiUrl, token),
    readSignInCode: (email) => waitForSignInCode(urls, email),
    studentClient: getDemoAccount('student').client,
    pendingRecruiterClient: getDemoAccount('pending-recruiter').client,
  };
}

async function getRefusal(request: Promise<unknown>) {
  const error = await request.then(
    () => undefined,
    (reason: unknown) => reason,
  );
  return {
    status: getErrorStatus(error),
    code: getErrorCode(error),
    fields: Object.keys(getFieldErrors(error)),
    hasRetryAfter: isAxiosError(error) && 'retry-after' in (error.response?.headers ?? {}),
  };
}

describe.each([
  ['in-memory', connectToFakeServer],
  ['real', connectToRealServer],
])('the %s server', (_name, connect) => {
  let server: ServerUnderTest;
  let client: Client;

  beforeEach(() => {
    server = connect();
    client = server.createClient();
  });

  async function requestCode() {
    const email = createUniqueEmail();
    await startSignIn({ client, body: { email } });
    const code = await server.readSignInCode(email);
    return { email, code, wrongCode: code === '111111' ? '222222' : '111111' };
  }

  async function signUp() {
    const { email, code } = await requestCode();
    const { data } = await verifySignIn({ client, body: { email, code } });
    return server.createClient(data.token);
  }

  it('starts a new account at the role step', async () => {
    const { data } = await getMe({ client: await signUp() });

    expect(zMe.parse(data)).toMatchObject({ role: null, setupStep: 'role' });
  });

  it('answers 401 without a token', async () => {
    expect(await getRefusal(getMe({ client }))).toMatchObject({
      status: 401,
      code: 'unauthorized',
    });
  });

  it.each([
    ['sign-out', signOut],
    ['account deletion', deleteMe],
  ])('answers 401 after %s', async (_action, endSession) => {
    const userClient = await signUp();

    await endSession({ client: userClient });

    expect(await getRefusal(getMe({ client: userClient }))).toMatchObject({ status: 401 });
  });

  it('answers 403 to a pending recruiter’s search', async () => {
    const refusal = await getRefusal(searchProfiles({ client: server.pendingRecruiterClient }));

    expect(refusal).toMatchObject({ status: 403, code: 'verification_pending' });
  });

  it('answers 413 to a JSON body over 1 MB', async () => {
    const refusal = await getRefusal(
      startSignIn({ client, body: { email: 'a'.repeat(MEGABYTE) } }),
    );

    expect(refusal).toMatchObject({ status: 413, code: 'payload_too_large' });
  });

  it('answers 413 to an image over 20 MB', async () => {
    const file = new File([new Uint8Array(20 * MEGABYTE + 1)], 'photo.jpg');
    const body = { title: 'Team photo', kind: 'image', file } as const;

    const refusal = await getRefusal(uploadMedia({ client: server.studentClient, body }));

    expect(refusal).toMatchObject({ status: 413, code: 'media_too_large' });
  });

  it('answers 422 to a malformed email, and names the field', async () => {
    const refusal = await getRefusal(startSignIn({ client, body: { email: 'maya@' } }));

    expect(refusal).toMatchObject({ status: 422, code: 'invalid_input', fields: ['email'] });
  });

  it('answers 422 to a wrong code', async () => {
    const { email, wrongCode } = await requestCode();

    const refusal = await getRefusal(verifySignIn({ client, body: { email, code: wrongCode } }));

    expect(refusal).toMatchObject({ status: 422, code: 'invalid_code', fields: ['code'] });
  });

  it('answers 429 to the right code after five wrong ones', async () => {
    const { email, code, wrongCode } = await requestCode();
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await getRefusal(verifySignIn({ client, body: { email, code: wrongCode } }));
    }

    const refusal = await getRefusal(verifySignIn({ client, body: { email, code } }));

    expect(refusal).toMatchObject({ status: 429, code: 'email_locked', hasRetryAfter: true });
  });
});
