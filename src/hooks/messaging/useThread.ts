import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';

import {
  getRequestOptions,
  listMessagesInfiniteOptions,
  markThreadReadMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { cursorPagingOptions } from '@/api/queryOptions';
import { useMessageOutbox } from '@/contexts/MessageOutboxContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { invalidateRequests } from '@/services/messaging/inboxCache';
import type { UnsentMessage } from '@/services/messaging/messageOutbox';

export function useRequest(requestId: string) {
  // No event announces a pause, such as after the family's own change of visibility.
  return useQuery({ ...getRequestOptions({ path: { request_id: requestId } }), staleTime: 0 });
}

/** Pages run from the newest message to the oldest. */
export function useMessages(requestId: string) {
  const path = { request_id: requestId };
  return useInfiniteQuery({
    ...listMessagesInfiniteOptions({ path }),
    ...cursorPagingOptions,
    initialPageParam: { path },
  });
}

export type MessagesQuery = ReturnType<typeof useMessages>;

/** Oldest first. */
export function useUnsentMessages(requestId: string): UnsentMessage[] {
  const outbox = useMessageOutbox();
  const messages = useSyncExternalStore(outbox.subscribe, outbox.getMessages);
  return useMemo(
    () => messages.filter((message) => message.requestId === requestId),
    [messages, requestId],
  );
}

/** Marks the loaded messages as read while the thread is on screen. */
export function useMarkThreadRead(requestId: string, messages: MessagesQuery['data']): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { mutate: markThreadRead } = useMutation({
    ...markThreadReadMutation(),
    onSuccess: () => invalidateRequests(queryClient),
  });
  const sequence = messages && (messages.pages[0].items.at(0)?.sequence ?? 0);

  useEffect(() => {
    if (sequence === undefined || !isFocused || !isOnline) return;
    markThreadRead({ path: { request_id: requestId }, body: { sequence } });
  }, [isFocused, isOnline, markThreadRead, requestId, sequence]);
}
