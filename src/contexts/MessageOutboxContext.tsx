import { useQueries, useQueryClient, type QueryClient } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';

import { sendMessage } from '@/api/generated';
import { getRequestOptions } from '@/api/generated/@tanstack/react-query.gen';
import {
  invalidateRequests,
  isThreadHidden,
  storeSentMessage,
} from '@/services/messaging/inboxCache';
import { MessageOutbox } from '@/services/messaging/messageOutbox';
import { registerSignOutHandler } from '@/services/signOutHandlers';
import { getUserStorageKey } from '@/services/userStorage';
import { useRequiredContext } from '@/utils/useRequiredContext';

import { useCurrentUser } from './CurrentUserContext';

const MessageOutboxContext = createContext<MessageOutbox | null>(null);

function createOutbox(userId: string, queryClient: QueryClient): MessageOutbox {
  return new MessageOutbox({
    storageKey: getUserStorageKey(userId, 'messageOutbox'),
    async deliverMessage({ id, requestId, body }) {
      try {
        const { data } = await sendMessage({ path: { request_id: requestId }, body: { id, body } });
        await storeSentMessage(queryClient, data);
      } finally {
        // A refusal can mean that the thread has ended.
        void invalidateRequests(queryClient);
      }
    },
  });
}

/** Keeps the request of each unsent message current, also while its thread is off screen. */
function useUnsentMessageRequests(outbox: MessageOutbox): void {
  const messages = useSyncExternalStore(outbox.subscribe, outbox.getMessages);
  const requestIds = [...new Set(messages.map(({ requestId }) => requestId))];
  useQueries({ queries: requestIds.map((id) => getRequestOptions({ path: { request_id: id } })) });
}

export function MessageOutboxProvider({ children }: PropsWithChildren) {
  const { id: userId } = useCurrentUser();
  const queryClient = useQueryClient();
  const [outbox] = useState(() => createOutbox(userId, queryClient));
  useUnsentMessageRequests(outbox);

  useEffect(() => {
    void outbox.start();
    const unregisterHandler = registerSignOutHandler({
      // A message in a hidden thread can be neither sent nor deleted, but is kept for its return.
      countUnsyncedChanges: () =>
        outbox.getMessages().filter(({ requestId }) => !isThreadHidden(queryClient, requestId))
          .length,
      clearUserData: () => outbox.stop(),
    });
    return () => {
      outbox.stop();
      unregisterHandler();
    };
  }, [outbox, queryClient]);

  return <MessageOutboxContext value={outbox}>{children}</MessageOutboxContext>;
}

export function useMessageOutbox(): MessageOutbox {
  return useRequiredContext(MessageOutboxContext, 'MessageOutboxProvider');
}
