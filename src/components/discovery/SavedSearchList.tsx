import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { ScrollView } from 'react-native';

import type { SavedSearchResponse } from '@/api/generated';
import { listSavedSearchesOptions } from '@/api/generated/@tanstack/react-query.gen';
import {
  EmptyState,
  ListCard,
  ListRow,
  QueryState,
  SkeletonGroup,
  SkeletonRows,
  StatusTag,
  toIconName,
  useRefreshControl,
} from '@/components/ui';
import { findDiscipline, useCatalog } from '@/hooks/profiles/useCatalog';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { joinDetails } from '@/utils/text';

import { describeFilters } from './filters';

export function SavedSearchList({ onFindStudents }: { onFindStudents: () => void }) {
  const searchesQuery = useQuery(listSavedSearchesOptions());
  const refreshControl = useRefreshControl(searchesQuery.refetch);
  useRefetchOnFocus(searchesQuery.refetch);

  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerClassName="grow px-gutter pb-6 pt-1"
    >
      <QueryState
        query={searchesQuery}
        skeleton={
          <SkeletonGroup>
            <ListCard>
              <SkeletonRows count={3} />
            </ListCard>
          </SkeletonGroup>
        }
      >
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="search"
              title="No saved searches yet"
              message="Set your filters in Discover and tap Save search. We’ll count new matches here."
              actionLabel="Find students"
              onAction={onFindStudents}
            />
          ) : (
            <ListCard>
              {items.map((search) => (
                <SavedSearchRow key={search.id} search={search} />
              ))}
            </ListCard>
          )
        }
      </QueryState>
    </ScrollView>
  );
}

function SavedSearchRow({ search }: { search: SavedSearchResponse }) {
  const navigation = useNavigation();
  const { data: catalog } = useCatalog();
  const { count, isCapped } = search.newMatches;
  const newMatchText = count > 0 ? `${count}${isCapped ? '+' : ''} new` : undefined;
  const description = describeFilters(search.filters, catalog);
  const discipline = findDiscipline(catalog, search.filters.discipline);

  return (
    <ListRow
      icon={toIconName(discipline?.icon ?? 'search')}
      title={search.title}
      subtitle={description === search.title ? undefined : description}
      accessibilityLabel={joinDetails(search.title, newMatchText)}
      badge={newMatchText && <StatusTag label={newMatchText} tone="success" />}
      hasChevron={!newMatchText}
      onPress={() => navigation.navigate('SavedSearch', { search })}
    />
  );
}
