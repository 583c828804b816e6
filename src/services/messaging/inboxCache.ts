import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { getErrorStatus } from '@/api/errors';
import type {
  ContactRequestResponse,
  ListMessagesResponse,
  MessageResponse,
} from '@/api/generated';
import {
  getRequestQueryKey,
  listMessagesInfiniteQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';

const REQUEST_OPERATIONS = [
  'getInboxSummary',
  'listThreads',
  'listRequests',
  'getRequest',
  'getContactStatus',
  'listBlocks',
];

/** Refetches everything that describes requests, which is all but the messages themselves. */
export async function invalidateRequests(queryClient: QueryClient): Promise<void> {
  await Promise.all(
    REQUEST_OPERATIONS.map((_id) => queryClient.invalidateQueries({ queryKey: [{ _id }] })),
  );
}

/** Refetches the messages of one thread, or of all threads when `requestId` is null. */
export async function invalidateMessages(
  queryClient: QueryClient,
  requestId: string | null,
): Promise<void> {
  const queryKey = requestId
    ? listMessagesInfiniteQueryKey({ path: { request_id: requestId } })
    : [{ _id: 'listMessages' }];
  // Invalidation alone keeps a first fetch that is in flight, and that may predate the message.
  if (requestId) await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export function storeRequest(queryClient: QueryClient, request: ContactRequestResponse): void {
  queryClient.setQueryData(getRequestQueryKey({ path: { request_id: request.id } }), request);
}

/** True when the last fetch of the request answered 404, as it does once the profile is hidden. */
export function isThreadHidden(queryClient: QueryClient, requestId: string): boolean {
  const state = queryClient.getQueryState(getRequestQueryKey({ path: { request_id: requestId } }));
  return getErrorStatus(state?.error) === 404;
}

/** Adds `message` to its thread, unless a refetch has already brought it. */
export async function storeSentMessage(
  queryClient: QueryClient,
  message: MessageResponse,
): Promise<void> {
  const queryKey = listMessagesInfiniteQueryKey({ path: { request_id: message.requestId } });
  // A fetch that started before the message was stored would overwrite it.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<InfiniteData<ListMessagesResponse>>(queryKey, (data) => {
    if (!data) return data;
    const [newestPage, ...olderPages] = data.pages;
    if ((newestPage.items.at(0)?.sequence ?? 0) >= message.sequence) return data;
    const page = { ...newestPage, items: [message, ...newestPage.items] };
    return { ...data, pages: [page, ...olderPages] };
  });
  // The cancelled fetch may have been bringing the other side's messages.
  void queryClient.invalidateQueries({ queryKey });
}
