import { addDays } from 'date-fns/addDays';
import { subHours } from 'date-fns/subHours';

import type { ContactRequestResponse, ManagedStudent, Me } from '@/api/generated';
import { zNewContactRequest } from '@/api/generated/zod.gen';

import { FakeApiError, FakeResponse, parseInput, type FakeRoutes } from '../http';
import type { FakeState } from '../state';

const DAILY_REQUEST_LIMIT = 20;
const REQUEST_LIFETIME_DAYS = 30;

export interface MessagingState {
  /** Newest first. */
  requests: ContactRequestResponse[];
}

export function createMessagingState(): MessagingState {
  return { requests: [] };
}

/** Returns a pending request from `recruiter` to `student`, sent now. */
export function buildContactRequest(
  recruiter: Me,
  student: ManagedStudent,
  fields: Partial<ContactRequestResponse> = {},
): ContactRequestResponse {
  const now = new Date();
  return {
    id: crypto.randomUUID(),
    status: 'pending',
    message: 'Could we talk about our camp?',
    createdAt: now.toISOString(),
    expiresAt: addDays(now, REQUEST_LIFETIME_DAYS).toISOString(),
    closedAt: null,
    lastActivityAt: now.toISOString(),
    recruiter: {
      id: recruiter.id,
      displayName: recruiter.displayName,
      title: recruiter.membership?.title ?? '',
      organizationName: recruiter.membership?.organizationName ?? '',
      isVerified: true,
    },
    student: {
      profileId: student.profileId,
      displayName: student.displayName,
      disciplineLabel: student.discipline,
      gradYear: student.gradYear,
    },
    parentFirstNames: [],
    lastMessage: null,
    unreadCount: 0,
    pauseReason: null,
    isBlocked: false,
    canRespond: true,
    ...fields,
  };
}

function requireVisibleStudent({ accounts }: FakeState, profileId: string): ManagedStudent {
  const student = [...accounts.users.values()]
    .flatMap((user) => user.students)
    .find((candidate) => candidate.profileId === profileId);
  if (student?.visibility !== 'recruiters') throw new FakeApiError(404, 'not_found');
  return student;
}

export const messagingRoutes: FakeRoutes = {
  'POST /requests': ({ user, body, state }) => {
    if (user.role !== 'recruiter') throw new FakeApiError(403, 'forbidden');
    if (user.membership?.status !== 'active') throw new FakeApiError(403, 'verification_pending');
    const { id = crypto.randomUUID(), profileId, message } = parseInput(zNewContactRequest, body);
    const student = requireVisibleStudent(state, profileId);

    const sentRequests = state.messaging.requests.filter((sent) => sent.recruiter?.id === user.id);
    const storedRequest = sentRequests.find((sent) => sent.id === id);
    if (storedRequest) return new FakeResponse(201, storedRequest);
    if (
      sentRequests.some((sent) => sent.student.profileId === profileId && sent.status === 'pending')
    ) {
      throw new FakeApiError(409, 'request_already_pending');
    }
    const windowStart = subHours(new Date(), 24).toISOString();
    if (sentRequests.filter((sent) => sent.createdAt > windowStart).length >= DAILY_REQUEST_LIMIT) {
      throw new FakeApiError(429, 'request_limit_reached');
    }

    const request = buildContactRequest(user, student, { id, message });
    state.messaging.requests.unshift(request);
    return new FakeResponse(201, request);
  },

  'POST /requests/:id/accept': ({ user, params, state }): ContactRequestResponse => {
    const request = state.messaging.requests.find(({ id }) => id === params.id);
    const student = user.students.find(({ profileId }) => profileId === request?.student.profileId);
    if (!request || !student) throw new FakeApiError(404, 'not_found');
    if (!student.canEdit) throw new FakeApiError(403, 'read_only_access');
    if (!student.canDecide) throw new FakeApiError(403, 'parent_required');
    if (request.status === 'declined') throw new FakeApiError(409, 'request_already_answered');
    if (request.status === 'expired') throw new FakeApiError(409, 'request_expired');
    request.status = 'accepted';
    return request;
  },
};
