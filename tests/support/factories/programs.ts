import { randomUUID } from 'node:crypto';

import type {
  CommentResponse,
  ImportResult,
  ImportRow,
  LinkedProgram,
  LinkedPrograms,
  RosterInvitationResponse,
  RosterStudent,
  RosterSummary,
} from '@/api/generated';
import type { FakeServer } from '@dev/fakeServer';

import { buildPage } from './pages';

export function buildRosterStudent(fields: Partial<RosterStudent> = {}): RosterStudent {
  return {
    profileId: randomUUID(),
    displayName: 'Maya Torres',
    team: 'U17 Girls',
    isPrivate: false,
    gradYear: 2028,
    discipline: 'soccer',
    completeness: 62,
    readiness: 'onTheWay',
    doneTaskCount: 9,
    totalTaskCount: 24,
    lastActiveAt: new Date().toISOString(),
    isInactive: false,
    ...fields,
  };
}

export function buildPrivateRosterStudent(): RosterStudent {
  return buildRosterStudent({
    displayName: 'Noah Kimura',
    isPrivate: true,
    gradYear: null,
    discipline: null,
    completeness: null,
    readiness: null,
    doneTaskCount: null,
    totalTaskCount: null,
    lastActiveAt: null,
    isInactive: null,
  });
}

export function buildRosterSummary(fields: Partial<RosterSummary> = {}): RosterSummary {
  return {
    organizationName: 'Riverside United',
    joinedCount: 0,
    sentCount: 0,
    bouncedCount: 0,
    averageCompleteness: null,
    readyCount: 0,
    onTheWayCount: 0,
    needsHelpCount: 0,
    inactiveDayCount: 14,
    teams: [],
    gradYears: [],
    ...fields,
  };
}

export function buildImportRow(fields: Partial<ImportRow> = {}): ImportRow {
  return {
    index: 0,
    rowNumber: 2,
    name: 'Lee Carter',
    email: 'lee@example.com',
    parentEmail: null,
    gradYear: new Date().getFullYear() + 1,
    birthDate: '2011-02-01',
    track: 'athlete',
    discipline: 'soccer',
    team: null,
    recipient: fields.errors?.length ? null : 'student',
    duplicateRowNumber: null,
    errors: [],
    ...fields,
  };
}

export function buildImportResult(fields: Partial<ImportResult> = {}): ImportResult {
  return {
    columns: [],
    ignoredColumnCount: 0,
    dateOrder: 'monthFirst',
    isDateOrderAmbiguous: false,
    rows: [buildImportRow()],
    invitedCount: 0,
    ...fields,
  };
}

export function buildRosterInvitation(
  fields: Partial<RosterInvitationResponse> = {},
): RosterInvitationResponse {
  return {
    id: randomUUID(),
    name: 'Lee Carter',
    email: 'lee@example.com',
    parentEmail: null,
    recipient: 'student',
    gradYear: new Date().getFullYear() + 1,
    birthDate: '2011-02-01',
    discipline: 'soccer',
    team: null,
    inviteStatus: 'sent',
    profileId: null,
    sentAt: new Date().toISOString(),
    ...fields,
  };
}

export function buildComment(fields: Partial<CommentResponse> = {}): CommentResponse {
  return {
    id: randomUUID(),
    organizationName: 'Riverside United',
    leaderId: randomUUID(),
    leaderName: 'Sam Whitfield',
    body: 'Lead with your assist.',
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function buildLinkedProgram(fields: Partial<LinkedProgram> = {}): LinkedProgram {
  return {
    organizationId: randomUUID(),
    name: 'Eastgate High',
    team: null,
    joinedAt: new Date().toISOString(),
    ...fields,
  };
}

export function buildLinkedPrograms(fields: Partial<LinkedPrograms> = {}): LinkedPrograms {
  return { items: [], isPrivate: true, joinConsentText: null, ...fields };
}

export function stubProgramRoutes(server: FakeServer): void {
  server.stub('GET /roster', () => buildPage([]));
  server.stub('GET /roster/summary', () => buildRosterSummary());
  server.stub('GET /leader-invitations', () => []);
  server.stub('GET /program-invitations', () => []);
  server.stub('GET /profiles/:id/programs', () => buildLinkedPrograms());
  server.stub('GET /profiles/:id/comments', () => buildPage([]));
}
