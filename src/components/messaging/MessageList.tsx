import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, View, type ListRenderItem, type ViewStyle } from 'react-native';

import type { ContactRequestResponse, MessageResponse } from '@/api/generated';
import { Button, getPagedItems, Spinner } from '@/components/ui';
import { useUnsentMessages, type MessagesQuery } from '@/hooks/messaging/useThread';
import { spacing } from '@/theme';

import { buildMessageEntries, type MessageEntry } from './messageEntries';
import { MessageMenu } from './MessageMenu';
import { MessageRow, UnsentMessageRow } from './MessageRows';
import { ThreadIntroduction } from './ThreadIntroduction';

// The list is inverted, so its end is the top of the screen, where a short thread starts.
const CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  justifyContent: 'flex-end',
  paddingHorizontal: spacing.gutter,
  paddingTop: 8,
};
/** A new message moves the list only for a reader who is within this distance of the newest one. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

function EarlierMessagesControl({ query }: { query: MessagesQuery }) {
  return (
    <View className="min-h-[60px] items-center justify-center">
      {query.isFetchingNextPage ? (
        <Spinner label="Loading earlier messages" />
      ) : (
        <Button
          label="Load earlier messages"
          variant="secondary"
          size="small"
          onPress={() => query.fetchNextPage()}
        />
      )}
    </View>
  );
}

interface MessageListProps {
  request: ContactRequestResponse;
  query: MessagesQuery;
}

export function MessageList({ request, query }: MessageListProps) {
  const listRef = useRef<FlatList<MessageEntry>>(null);
  const [selectedMessage, setSelectedMessage] = useState<MessageResponse | null>(null);
  const unsentMessages = useUnsentMessages(request.id);
  const entries = useMemo(
    () => buildMessageEntries(getPagedItems(query.data), unsentMessages),
    [query.data, unsentMessages],
  );

  const newestUnsentId = unsentMessages.at(-1)?.id;
  useEffect(() => {
    if (newestUnsentId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestUnsentId]);

  const renderEntry = useCallback<ListRenderItem<MessageEntry>>(
    ({ item }) =>
      'message' in item ? (
        <MessageRow
          message={item.message}
          isLastInGroup={item.isLastInGroup}
          onSelect={setSelectedMessage}
        />
      ) : (
        <UnsentMessageRow message={item.unsentMessage} />
      ),
    [],
  );

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={entries}
        renderItem={renderEntry}
        ListFooterComponent={
          query.hasNextPage ? (
            <EarlierMessagesControl query={query} />
          ) : (
            <ThreadIntroduction request={request} />
          )
        }
        onEndReached={handleEndReached}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      />
      <MessageMenu message={selectedMessage} onClose={() => setSelectedMessage(null)} />
    </>
  );
}
