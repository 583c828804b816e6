import { randomUUID } from 'node:crypto';

import type { ManagedStudent, Me, MembershipSummary } from '@/api/generated';
import { buildNewUser } from '@dev/fakeServer/routes/accounts';

function buildUser(email: string, fields: Partial<Me>): Me {
  return { ...buildNewUser(email), setupStep: null, ...fields };
}

export function buildManagedStudent(fields: Partial<ManagedStudent> = {}): ManagedStudent {
  return {
    profileId: randomUUID(),
    displayName: 'Maya Torres',
    track: 'athlete',
    discipline: 'soccer',
    gradYear: new Date().getFullYear() + 1,
    visibility: 'private',
    isUnder13: false,
    isMinor: true,
    hasAccount: true,
    hasParent: false,
    canEdit: true,
    canDecide: true,
    canExportOrDelete: true,
    isDeletedWithAccount: false,
    ...fields,
  };
}

export function buildStudent(profileFields: Partial<ManagedStudent> = {}): Me {
  const student = buildManagedStudent(profileFields);
  const { displayName } = student;
  return buildUser('maya@example.com', { role: 'student', displayName, students: [student] });
}

export function buildParent(students = [buildManagedStudent({ hasParent: true })]): Me {
  return buildUser('ana@example.com', {
    role: 'parent',
    displayName: 'Ana Torres',
    students,
    setupStep: students.length === 0 ? 'add_student' : null,
  });
}

function buildStaffMember(role: Me['role'], fields: Partial<MembershipSummary>): Me {
  const membership: MembershipSummary = {
    status: 'active',
    title: 'Head coach',
    staffUrl: 'https://lakeview.example.edu/staff',
    rejectionReason: null,
    organizationName: 'Lakeview College',
    organizationType: 'college',
    ...fields,
  };
  const status = membership.status === 'active' ? 'active' : 'pending';
  return buildUser('dana@example.com', { role, displayName: 'Dana Okafor', status, membership });
}

export function buildRecruiter(membershipFields: Partial<MembershipSummary> = {}): Me {
  return buildStaffMember('recruiter', membershipFields);
}

export function buildLeader(membershipFields: Partial<MembershipSummary> = {}): Me {
  return buildStaffMember('leader', membershipFields);
}

export function buildAdmin(): Me {
  return buildUser('admin@example.com', { role: 'admin', displayName: 'Sam Rivera' });
}
