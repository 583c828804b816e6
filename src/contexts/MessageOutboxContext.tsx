import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState, type PropsWithChildren } from 'react';

import { sendMessage } from '@/api/generated';
import { invalidateRequests, storeSentMessage } from '@/services/messaging/inboxCache';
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

export function MessageOutboxProvider({ children }: PropsWithChildren) {
  const { id: userId } = useCurrentUser();
  const queryClient = useQueryClient();
  const [outbox] = useState(() => createOutbox(userId, queryClient));

  useEffect(() => {
    void outbox.start();
    const unregisterHandler = registerSignOutHandler({
      countUnsyncedChanges: () => outbox.getMessages().length,
      clearUserData: () => outbox.stop(),
    });
    return () => {
      outbox.stop();
      unregisterHandler();
    };
  }, [outbox]);

  return <MessageOutboxContext value={outbox}>{children}</MessageOutboxContext>;
}

export function useMessageOutbox(): MessageOutbox {
  return useRequiredContext(MessageOutboxContext, 'MessageOutboxProvider');
}
