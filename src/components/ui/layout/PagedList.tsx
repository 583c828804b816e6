import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from '../basics/Button';
import { Divider } from '../basics/Divider';
import { Spinner } from '../basics/Spinner';
import { Text } from '../basics/Text';
import { QueryState } from '../states/QueryState';
import { useRefreshControl } from './useRefreshControl';

type Pages<Item> = InfiniteData<{ items: Item[] }>;

function CardGap() {
  return <View className="h-card" />;
}

const SEPARATORS = { gap: CardGap, divider: Divider, none: undefined };
const CONTENT_STYLE = { paddingHorizontal: spacing.gutter, paddingBottom: 24 };

export function getPagedItems<Item>(data: Pages<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

function getItemId(item: unknown): string {
  return (item as { id: string }).id;
}

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Pages<Item>, unknown>;
  renderItem: ListRenderItem<Item>;
  /** Required unless each item has an `id`. */
  keyExtractor?: (item: Item) => string;
  skeleton: ReactNode;
  empty: ReactElement;
  /** Scrolls with the rows, and stays mounted in every state. */
  header?: ReactElement;
  separator?: keyof typeof SEPARATORS;
  offlineMessage?: string;
  /** Runs beside the list's own refetch when the user pulls to refresh. */
  onRefresh?: () => unknown;
  /** Holds the visible rows still when a refetch adds or removes rows above them. */
  isScrollAnchored?: boolean;
  extraData?: unknown;
  listRef?: Ref<FlashListRef<Item>>;
}

export function PagedList<Item>({
  query,
  renderItem,
  keyExtractor = getItemId,
  skeleton,
  empty,
  header,
  separator = 'gap',
  offlineMessage,
  onRefresh,
  isScrollAnchored = false,
  extraData,
  listRef,
}: PagedListProps<Item>) {
  const { data, hasNextPage, isFetchNextPageError, isFetchingNextPage, fetchNextPage } = query;
  const items = useMemo(() => getPagedItems(data), [data]);
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));
  const [isScrolled, setIsScrolled] = useState(false);

  function handleEndReached() {
    if (hasNextPage && !isFetchingNextPage && !isFetchNextPageError) void fetchNextPage();
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      extraData={extraData}
      renderItem={renderItem}
      keyExtractor={keyExtractor}
      ItemSeparatorComponent={SEPARATORS[separator]}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton} offlineMessage={offlineMessage}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={
        <NextPageState
          isLoading={isFetchingNextPage}
          hasFailed={isFetchNextPageError}
          onRetry={fetchNextPage}
        />
      }
      scrollEnabled={!query.isLoading}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      onScroll={({ nativeEvent }) =>
        setIsScrolled(isScrollAnchored && nativeEvent.contentOffset.y > 0)
      }
      // At the top of the list, an anchor would hide the rows that a refetch prepends.
      maintainVisibleContentPosition={{ disabled: !isScrolled }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}

interface NextPageStateProps {
  isLoading: boolean;
  hasFailed: boolean;
  onRetry: () => unknown;
}

function NextPageState({ isLoading, hasFailed, onRetry }: NextPageStateProps) {
  if (!isLoading && !hasFailed) return null;
  return (
    <View className="items-center gap-2 pt-5">
      {isLoading ? (
        <Spinner label="Loading more" />
      ) : (
        <>
          <Text color="textMuted">We couldn’t load more.</Text>
          <Button label="Retry" variant="secondary" size="small" onPress={onRetry} />
        </>
      )}
    </View>
  );
}
