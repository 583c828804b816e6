import { randomUUID } from 'node:crypto';

import type { MembershipReview, ReportDetail } from '@/api/generated';

export function buildMembershipReview(fields: Partial<MembershipReview> = {}): MembershipReview {
  return {
    id: randomUUID(),
    status: 'pending',
    role: 'recruiter',
    displayName: 'Chris Yoon',
    email: 'chris@summit.example.edu',
    title: 'Head coach',
    staffUrl: 'https://summit.example.edu/staff',
    emailDomainMatches: true,
    organizationName: 'Summit University',
    organizationType: 'college',
    organizationVerified: false,
    rejectionReason: null,
    submittedAt: new Date().toISOString(),
    ...fields,
  };
}

export function buildReport(fields: Partial<ReportDetail> = {}): ReportDetail {
  return {
    id: randomUUID(),
    targetType: 'message',
    subjectName: 'Rick Dalton',
    reason: 'It asks for money or personal details',
    status: 'open',
    resolution: null,
    createdAt: new Date().toISOString(),
    evidence: 'Send me the camp fee today and I will hold your spot.',
    reporterName: 'Ana Torres',
    reporterRole: 'parent',
    allowedResolutions: ['dismissed', 'content_removed', 'suspended'],
    profile: null,
    ...fields,
  };
}
