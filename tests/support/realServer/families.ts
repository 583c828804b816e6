import { randomUUID } from 'node:crypto';

import { acceptParentInvitation, inviteParent } from '@/api/generated';
import { zParentAcceptance } from '@/api/generated/zod.gen';

import { createAccount, createUniqueEmail, type Account, type StudentAccount } from './accounts';
import { waitForEmail } from './signIn';
import { getTestServer } from './testServer';

export async function waitForInvitationCode(email: string): Promise<string> {
  const [, code] = await waitForEmail(getTestServer(), email, /\/open\/invitations\/([\w-]+)/);
  return code;
}

export async function sendParentInvitation(
  { client, profileId }: StudentAccount,
  email = createUniqueEmail(),
  canEdit = true,
) {
  const body = { id: randomUUID(), email, canEdit };
  const { data } = await inviteParent({ client, path: { profile_id: profileId }, body });
  return data;
}

export async function createLinkedParent(
  student: StudentAccount,
  { displayName = 'Pat Morgan', canEdit = true } = {},
): Promise<Account> {
  const parent = await createAccount();
  const invitation = await sendParentInvitation(student, parent.email, canEdit);
  await acceptParentInvitation({
    client: parent.client,
    path: { invitation_id: invitation.id },
    body: { displayName, guardianStatement: zParentAcceptance.shape.guardianStatement.value },
  });
  return parent;
}
