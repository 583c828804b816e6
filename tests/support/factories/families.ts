import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns';

import type {
  Family,
  LinkedParent,
  ReceivedFamilyInvitation,
  SentFamilyInvitation,
} from '@/api/generated';

export function buildFamily(fields: Partial<Family> = {}): Family {
  return {
    parents: [],
    invitations: [],
    canInviteParent: true,
    canInviteStudent: false,
    purgeAt: null,
    ...fields,
  };
}

export function buildLinkedParent(fields: Partial<LinkedParent> = {}): LinkedParent {
  return {
    linkId: randomUUID(),
    displayName: 'Ana Torres',
    canEdit: true,
    linkedAt: new Date().toISOString(),
    isCaller: false,
    canRemove: false,
    ...fields,
  };
}

export function buildSentInvitation(
  fields: Partial<SentFamilyInvitation> = {},
): SentFamilyInvitation {
  return {
    id: randomUUID(),
    kind: 'parent',
    email: 'luis@example.com',
    canEdit: true,
    expiresAt: addDays(new Date(), 14).toISOString(),
    ...fields,
  };
}

export function buildReceivedInvitation(
  fields: Partial<ReceivedFamilyInvitation> = {},
): ReceivedFamilyInvitation {
  return {
    id: randomUUID(),
    kind: 'parent',
    studentFirstName: 'Leo',
    invitingParentName: null,
    isUnder13: true,
    canEdit: true,
    expiresAt: addDays(new Date(), 14).toISOString(),
    ...fields,
  };
}
