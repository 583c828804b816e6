import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';

import type { SavedSearchResponse } from '@/api/generated';
import { compactFilters, listActiveFilters } from '@/components/discovery/filters';
import { SearchResults } from '@/components/discovery/SearchResults';
import { Chip, ChipRow, EmptyState, IconButton, Screen } from '@/components/ui';
import { useDeleteSavedSearch, useMarkSavedSearchViewed } from '@/hooks/discovery/useSavedSearches';
import { useCatalog } from '@/hooks/profiles/useCatalog';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

export type SavedSearchParams = { search: SavedSearchResponse };

export function SavedSearchScreen({ route }: StaticScreenProps<SavedSearchParams>) {
  const { search } = route.params;
  const navigation = useNavigation();
  const runConfirmedAction = useConfirmedAction();
  const { data: catalog } = useCatalog();
  const deleteSearch = useDeleteSavedSearch();
  const { mutate: markViewed } = useMarkSavedSearchViewed();
  const filters = useMemo(() => compactFilters(search.filters), [search.filters]);

  useEffect(() => markViewed({ path: { search_id: search.id } }), [markViewed, search.id]);

  async function confirmDeletion() {
    const isDeleted = await runConfirmedAction({
      prompt: {
        title: 'Delete this search?',
        message: 'Students you saved from it stay in Saved.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      perform: () => deleteSearch.mutateAsync({ path: { search_id: search.id } }),
      successMessage: 'Search deleted.',
    });
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={search.title}
      header="back"
      layout="fixed"
      headerRight={
        <IconButton
          icon="trash-outline"
          label="Delete search"
          isLoading={deleteSearch.isPending}
          onPress={() => void confirmDeletion()}
        />
      }
    >
      <View className="px-gutter">
        <ChipRow isScrollable>
          {listActiveFilters(filters, catalog).map(({ label }, index) => (
            <Chip key={index} label={label} />
          ))}
        </ChipRow>
      </View>
      <SearchResults
        filters={filters}
        empty={
          <EmptyState
            icon="search"
            title="No matches yet"
            message="When a student matches this search, you’ll see a count beside it in Saved."
          />
        }
      />
    </Screen>
  );
}
