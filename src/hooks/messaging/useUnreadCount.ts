import { useInboxSummary } from './useInbox';

/** The Inbox tab's badge: unread messages plus requests that wait for an answer. */
export function useUnreadCount(): number {
  const { data } = useInboxSummary();
  return data ? data.unreadMessageCount + data.pendingRequestCount : 0;
}
