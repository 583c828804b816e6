import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Me, MessageResponse } from '@/api/generated';
import type { UnsentMessage } from '@/services/messaging/messageOutbox';
import { formatTimestamp } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const GROUP_WINDOW_MINUTES = 5;

/** One row of a thread. */
export type MessageEntry =
  | { id: string; message: MessageResponse; isLastInGroup: boolean }
  | { id: string; unsentMessage: UnsentMessage };

function isSameGroup(message: MessageResponse, nextMessage: MessageResponse | undefined): boolean {
  return (
    nextMessage?.senderId === message.senderId &&
    nextMessage.senderRole === message.senderRole &&
    differenceInMinutes(nextMessage.sentAt, message.sentAt) < GROUP_WINDOW_MINUTES
  );
}

/** `messages` and the result run from newest to oldest; `unsentMessages` from oldest to newest. */
export function buildMessageEntries(
  messages: MessageResponse[],
  unsentMessages: UnsentMessage[],
): MessageEntry[] {
  const storedIds = new Set(messages.map(({ id }) => id));
  const unsentEntries = unsentMessages
    .filter(({ id }) => !storedIds.has(id))
    .map((unsentMessage) => ({ id: unsentMessage.id, unsentMessage }))
    .reverse();
  const storedEntries = messages.map((message, index) => ({
    id: message.id,
    message,
    isLastInGroup: !isSameGroup(message, messages[index - 1]),
  }));
  return [...unsentEntries, ...storedEntries];
}

/** A family's messages share one side of the thread. */
export function isOnViewersSide({ senderRole }: MessageResponse, viewer: Me): boolean {
  return (senderRole === 'recruiter') === (viewer.role === 'recruiter');
}

function getSenderLabel(message: MessageResponse, viewer: Me): string | null {
  const { senderId, senderRole, senderFirstName } = message;
  if (senderId === null) return 'Deleted account';
  if (senderId === viewer.id || senderRole === 'recruiter') return null;
  return senderRole === 'parent' ? `${senderFirstName} (parent)` : senderFirstName;
}

/** "Ana (parent) · 9:30 AM" */
export function getMessageCaption(message: MessageResponse, viewer: Me): string {
  return joinDetails(getSenderLabel(message, viewer), formatTimestamp(message.sentAt));
}
