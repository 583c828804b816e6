import { useQueryClient } from '@tanstack/react-query';

import { useRefreshCurrentUser } from '@/hooks/accounts/useCurrentUserQuery';
import { useLiveEvent } from '@/hooks/messaging/useLiveEvent';
import { invalidateMessages, invalidateRequests } from '@/services/messaging/inboxCache';

/** Keeps the inbox and the account current. Other features subscribe to their own events. */
export function LiveQuerySync() {
  const queryClient = useQueryClient();
  const refreshCurrentUser = useRefreshCurrentUser();

  /** The `message` handler already covers a null `resourceId`. */
  function handleRequestChange(resourceId: string | null) {
    if (resourceId) void invalidateRequests(queryClient);
  }

  useLiveEvent('message', (requestId) => {
    void invalidateMessages(queryClient, requestId);
    void invalidateRequests(queryClient);
  });
  useLiveEvent('request', handleRequestChange);
  useLiveEvent('profile_hidden', handleRequestChange);
  useLiveEvent('account', () => void refreshCurrentUser());

  return null;
}
