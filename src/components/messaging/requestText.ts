import type { ContactRequestResponse, Me, RequestStatus } from '@/api/generated';
import type { Tone } from '@/theme';
import { formatShortDate } from '@/utils/dates';
import { getFirstName, joinDetails } from '@/utils/text';

export const REMOVED_TEXT = 'This message was removed.';

export const STATUS_TAGS: Record<RequestStatus, { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  expired: { label: 'Expired', tone: 'neutral' },
};

/** The other side of a request. */
export interface Counterpart {
  name: string;
  details: string;
  isVerified: boolean;
}

export function getCounterpart(
  { recruiter, student }: ContactRequestResponse,
  viewer: Me,
): Counterpart {
  if (viewer.role === 'recruiter') {
    const gradYearLabel = student.gradYear && `Class of ${student.gradYear}`;
    const details = joinDetails(student.disciplineLabel, gradYearLabel);
    return { name: student.displayName, details, isVerified: false };
  }
  if (!recruiter)
    return { name: 'Former recruiter', details: 'Account deleted', isVerified: false };
  return {
    name: recruiter.displayName,
    details: joinDetails(recruiter.title, recruiter.organizationName),
    isVerified: recruiter.isVerified,
  };
}

/** "For Maya", for a parent of several students. */
export function getStudentLabel({ student }: ContactRequestResponse, viewer: Me): string | null {
  return viewer.students.length > 1 ? `For ${getFirstName(student.displayName)}` : null;
}

export function getRequestDates({ status, createdAt, expiresAt }: ContactRequestResponse): string {
  return joinDetails(
    `Sent ${formatShortDate(createdAt)}`,
    status === 'pending' && `Expires ${formatShortDate(expiresAt)}`,
  );
}

export function getThreadPreview(request: ContactRequestResponse, viewer: Me): string {
  const { lastMessage, closedAt } = request;
  if (closedAt) return 'Conversation ended';
  if (!lastMessage) return 'Request accepted. Say hello!';
  if (lastMessage.body === null) return REMOVED_TEXT;
  return lastMessage.senderId === viewer.id ? `You: ${lastMessage.body}` : lastMessage.body;
}

/** Tells each side which parents read along; null when none does. */
export function getReadersText(request: ContactRequestResponse, viewer: Me): string | null {
  const { parentFirstNames, student } = request;
  if (parentFirstNames.length === 0) return null;
  const owner = viewer.role === 'student' ? 'Your' : `${getFirstName(student.displayName)}’s`;
  const noun = parentFirstNames.length === 1 ? 'parent' : 'parents';
  return `${owner} ${noun}, ${parentFirstNames.join(' and ')}, can read this conversation.`;
}

function getFinalStateText(request: ContactRequestResponse, viewer: Me): string | null {
  if (request.isBlocked) return 'This recruiter is blocked and can’t see the profile or write.';
  if (request.closedAt) return `This conversation ended on ${formatShortDate(request.closedAt)}.`;
  if (request.status === 'expired') return 'This request expired without an answer.';
  if (request.status !== 'declined') return null;
  return viewer.role === 'recruiter'
    ? 'This request was declined. You can ask again after 90 days.'
    : 'This request was declined.';
}

/** Why the viewer can neither answer nor write; null when they can. */
export function getRestrictionText(request: ContactRequestResponse, viewer: Me): string | null {
  const finalStateText = getFinalStateText(request, viewer);
  if (finalStateText) return finalStateText;

  if (viewer.role === 'recruiter') {
    return request.status === 'pending' ? 'You can write once the family accepts.' : null;
  }
  if (request.pauseReason === 'recruiter_unavailable') {
    return 'This recruiter’s account isn’t active right now.';
  }
  if (request.pauseReason === 'profile_hidden') {
    return 'Paused while the profile is hidden from recruiters. Make it visible to continue.';
  }
  if (request.canRespond) return null;
  return viewer.role === 'student'
    ? 'Until you’re 13, your parent answers recruiters for you.'
    : 'You have view-only access, so you can read but not reply.';
}

export function isAwaitingAnswer(request: ContactRequestResponse, viewer: Me): boolean {
  return viewer.role !== 'recruiter' && request.status === 'pending' && request.canRespond;
}

export function isThreadOpen({ status, closedAt }: ContactRequestResponse): boolean {
  return status === 'accepted' && closedAt === null;
}

export function isMinorWithoutParent(request: ContactRequestResponse, viewer: Me): boolean {
  const isMinor = viewer.role === 'student' && viewer.students[0].isMinor;
  return isMinor && request.parentFirstNames.length === 0;
}
