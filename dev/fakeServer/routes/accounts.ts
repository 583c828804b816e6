import type { Me, SignInResult } from '@/api/generated';
import { zEmailAddress, zEmailCode } from '@/api/generated/zod.gen';

import { FakeApiError, parseInput, type FakeRoutes, type PublicRequest } from '../http';
import type { FakeState } from '../state';

const MAX_FAILURE_COUNT = 5;
const LOCK_SECONDS = 15 * 60;

interface SignInAttempt {
  code: string | null;
  failureCount: number;
  lockedUntil: number;
}

export interface AccountsState {
  users: Map<string, Me>;
  userIdsByToken: Map<string, string>;
  attemptsByEmail: Map<string, SignInAttempt>;
}

export function createAccountsState(): AccountsState {
  return { users: new Map(), userIdsByToken: new Map(), attemptsByEmail: new Map() };
}

/** Returns a user who has verified `email` and not chosen a role. */
export function buildNewUser(email: string): Me {
  return {
    id: crypto.randomUUID(),
    email,
    displayName: '',
    role: null,
    status: 'active',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    setupStep: 'role',
    membership: null,
    students: [],
    notificationSettings: {
      remindersEnabled: true,
      messageEmailsEnabled: true,
      requestEmailsEnabled: true,
    },
  };
}

export function createSession({ accounts }: FakeState, user: Me): string {
  const token = crypto.randomUUID();
  accounts.userIdsByToken.set(token, user.id);
  return token;
}

export function requireUser({ accounts }: FakeState, token: string): Me {
  const user = accounts.users.get(accounts.userIdsByToken.get(token) ?? '');
  if (!user) throw new FakeApiError(401, 'unauthorized');
  return user;
}

/** Stands in for reading the sign-in email. */
export function getSignInCode({ accounts }: FakeState, email: string): string {
  const code = accounts.attemptsByEmail.get(email)?.code;
  if (!code) throw new Error(`No sign-in code is pending for email ${email}.`);
  return code;
}

function requireUnlockedAttempt({ accounts }: FakeState, email: string): SignInAttempt {
  const attempt = accounts.attemptsByEmail.get(email) ?? {
    code: null,
    failureCount: 0,
    lockedUntil: 0,
  };
  accounts.attemptsByEmail.set(email, attempt);

  const retryAfterSeconds = Math.ceil((attempt.lockedUntil - Date.now()) / 1000);
  if (retryAfterSeconds > 0) throw new FakeApiError(429, 'email_locked', { retryAfterSeconds });
  return attempt;
}

function redeemCode(state: FakeState, email: string, code: string): void {
  const attempt = requireUnlockedAttempt(state, email);
  if (attempt.code === code) {
    state.accounts.attemptsByEmail.delete(email);
    return;
  }
  attempt.failureCount += 1;
  if (attempt.failureCount >= MAX_FAILURE_COUNT) {
    const lockedUntil = Date.now() + LOCK_SECONDS * 1000;
    state.accounts.attemptsByEmail.set(email, { code: null, failureCount: 0, lockedUntil });
  }
  throw new FakeApiError(422, 'invalid_code', { fields: { code: 'invalid_code' } });
}

export const publicRoutes: FakeRoutes<PublicRequest> = {
  'GET /health': () => ({ status: 'ok' }),

  'POST /auth/start': ({ body, state }) => {
    const email = parseInput(zEmailAddress, body).email.toLowerCase();
    const code = String(Math.floor(Math.random() * 1_000_000)).padStart(6, '0');
    requireUnlockedAttempt(state, email).code = code;
  },

  'POST /auth/verify': ({ body, state }): SignInResult => {
    const input = parseInput(zEmailCode, body);
    const email = input.email.toLowerCase();
    redeemCode(state, email, input.code);

    const { users } = state.accounts;
    const user = [...users.values()].find((known) => known.email === email) ?? buildNewUser(email);
    users.set(user.id, user);
    return { token: createSession(state, user), user };
  },
};

export const accountsRoutes: FakeRoutes = {
  'POST /auth/signout': ({ state, token }) => void state.accounts.userIdsByToken.delete(token),
  'GET /me': ({ user }) => user,
  'DELETE /me': ({ state, user }) => void state.accounts.users.delete(user.id),
};
