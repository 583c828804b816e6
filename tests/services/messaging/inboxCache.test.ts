import { QueryClient } from '@tanstack/react-query';

import type { MessageResponse } from '@/api/generated';
import { listMessagesInfiniteQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { storeSentMessage } from '@/services/messaging/inboxCache';

const message: MessageResponse = {
  id: 'message',
  requestId: 'request',
  sequence: 1,
  senderId: 'sender',
  senderRole: 'student',
  senderFirstName: 'Maya',
  body: 'Hello',
  sentAt: '2027-01-11T18:00:00Z',
};
const queryKey = listMessagesInfiniteQueryKey({ path: { request_id: message.requestId } });

function buildThreadData(items: MessageResponse[]) {
  return { pages: [{ items, nextCursor: null }], pageParams: [{}] };
}

test('a message that a refetch has brought is not added again', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(queryKey, buildThreadData([message]));

  await storeSentMessage(queryClient, message);

  expect(queryClient.getQueryData(queryKey)).toEqual(buildThreadData([message]));
});

test('a fetch that predates a sent message does not overwrite it', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(queryKey, buildThreadData([]));
  let resolveResponse: (data: unknown) => void = () => undefined;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  const staleFetch = queryClient.prefetchQuery({ queryKey, queryFn: () => response });

  await storeSentMessage(queryClient, message);
  resolveResponse(buildThreadData([]));
  await staleFetch;

  expect(queryClient.getQueryData(queryKey)).toEqual(buildThreadData([message]));
});
