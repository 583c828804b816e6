import { randomUUID } from 'node:crypto';

import { format, subYears } from 'date-fns';

import type { Credentials } from '@/adapters/tokenStore';
import {
  getMe,
  listMemberships,
  onboardParent,
  onboardStaff,
  onboardStudent,
  updateVisibility,
  verifyMembership,
  type NewProfile,
  type StaffOnboarding,
  type Visibility,
} from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { createApiClient, signInThroughApi } from './signIn';
import { getTestServer, type DemoAccountName } from './testServer';

export interface Account {
  email: string;
  credentials: Credentials;
  /** Pass to a generated SDK function to call the API as this account. */
  client: Client;
}

export interface StudentAccount extends Account {
  profileId: string;
  displayName: string;
}

function buildAccount(email: string, credentials: Credentials): Account {
  return { email, credentials, client: createApiClient(getTestServer().apiUrl, credentials.token) };
}

export function createUniqueEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** Returns a name that a search can tell apart from every other test's. It has letters only. */
export function createUniqueName(firstName: string): string {
  const letters = [...randomUUID().slice(0, 8)].map(
    (digit) => 'abcdefghiklmnorst'[parseInt(digit, 16)],
  );
  return `${firstName} V${letters.join('')}`;
}

export function getBirthDate(age: number): string {
  return format(subYears(new Date(), age), 'yyyy-MM-dd');
}

/** Demo accounts are shared by every test, so a test must not sign out or delete one. */
export function getDemoAccount(name: DemoAccountName): Account {
  return buildAccount(`${name}@example.com`, getTestServer().demoCredentials[name]);
}

export async function getProfileId({ client }: Account): Promise<string> {
  const { data } = await getMe({ client });
  return data.students[0].profileId;
}

/** Returns a signed-in account that has not chosen a role. */
export async function createAccount(email = createUniqueEmail()): Promise<Account> {
  const { token, user } = await signInThroughApi(getTestServer(), email);
  return buildAccount(email, { token, userId: user.id });
}

type StudentOptions = Partial<NewProfile> & { email?: string; visibility?: Visibility };

export async function createStudent({
  email,
  visibility,
  ...fields
}: StudentOptions = {}): Promise<StudentAccount> {
  const account = await createAccount(email);
  const { client } = account;
  const body: NewProfile = {
    displayName: createUniqueName('Riley'),
    track: 'athlete',
    discipline: 'soccer',
    gradYear: new Date().getFullYear() + 1,
    birthDate: getBirthDate(16),
    ...fields,
  };
  const { data } = await onboardStudent({ client, body });
  const [{ profileId }] = data.students;
  if (visibility)
    await updateVisibility({ client, path: { profile_id: profileId }, body: { visibility } });
  return { ...account, profileId, displayName: body.displayName };
}

/** Returns a parent who has no student yet. */
export async function createParent(email?: string): Promise<Account> {
  const account = await createAccount(email);
  await onboardParent({ client: account.client, body: { displayName: 'Pat Morgan' } });
  return account;
}

export async function createPendingStaffMember(
  role: StaffOnboarding['role'],
  fields: Partial<StaffOnboarding> = {},
): Promise<Account> {
  const account = await createAccount();
  const body: StaffOnboarding = {
    role,
    displayName: 'Casey Brandt',
    organizationName: role === 'recruiter' ? 'Harbor College' : 'Harbor Youth Club',
    organizationType: role === 'recruiter' ? 'college' : 'club',
    title: 'Head coach',
    staffUrl: 'https://www.example.com/staff',
    ...fields,
  };
  await onboardStaff({ client: account.client, body });
  return account;
}

/** Returns the id under which the admin queue lists the pending account with `email`. */
export async function findPendingMembershipId(email: string): Promise<string> {
  const { data } = await listMemberships({ client: getDemoAccount('admin').client });
  const membership = data.items.find((item) => item.email === email);
  if (!membership) throw new Error(`The admin queue has no membership for email ${email}.`);
  return membership.id;
}

export async function createVerifiedStaffMember(
  role: StaffOnboarding['role'],
  fields: Partial<StaffOnboarding> = {},
): Promise<Account> {
  const account = await createPendingStaffMember(role, fields);
  await verifyMembership({
    client: getDemoAccount('admin').client,
    path: { membership_id: await findPendingMembershipId(account.email) },
  });
  return account;
}
