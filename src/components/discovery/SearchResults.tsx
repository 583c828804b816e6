import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ProfileCard, SearchFilters, SearchSort } from '@/api/generated';
import { ActionSheet, IconButton, PagedList, Text, TextLink } from '@/components/ui';
import { useMatchCount } from '@/hooks/discovery/useMatchCount';
import { useSavedProfileActions } from '@/hooks/discovery/useSavedProfileActions';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { getCardListOptions, type CardListSource } from '@/services/discovery/cardQueries';

import { SORT_LABELS } from './filters';
import { StudentCard, StudentCardSkeletons } from './StudentCard';

const SORT_OPTIONS = [
  { sort: 'updated', icon: 'time' },
  { sort: 'gpa', icon: 'school' },
] as const;

interface SearchResultsProps {
  filters: SearchFilters;
  empty: ReactElement;
  /** Shown at the end of the line with the count and the sort order. */
  accessory?: ReactNode;
}

export function SearchResults({ filters, empty, accessory }: SearchResultsProps) {
  const [sort, setSort] = useState<SearchSort>('updated');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const source = useMemo<CardListSource>(
    () => ({ kind: 'search', query: { ...filters, sort } }),
    [filters, sort],
  );
  const resultsQuery = useInfiniteQuery(getCardListOptions(source));
  const { countText, refetch: refetchCount } = useMatchCount(filters);
  const { toggleSaved } = useSavedProfileActions();
  // No event announces that a profile was hidden to a recruiter who has only scrolled past it.
  useRefetchOnFocus(resultsQuery.refetch);
  useRefetchOnFocus(refetchCount);

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-3 px-gutter py-3">
        {countText ? (
          <Text aria-live="polite" variant="caption" color="textMuted">
            {`${countText} ·`}
          </Text>
        ) : null}
        <TextLink
          label={SORT_LABELS[sort]}
          accessibilityLabel={`Sort: ${SORT_LABELS[sort]}`}
          color="text"
          trailingIcon="chevron-down"
          onPress={() => setIsSortSheetOpen(true)}
        />
        {accessory ? <View className="ml-auto">{accessory}</View> : null}
      </View>
      <PagedList
        // A different search starts at the top.
        key={JSON.stringify(source)}
        query={resultsQuery}
        onRefresh={refetchCount}
        isScrollAnchored
        renderItem={({ item }) => (
          <ResultRow card={item} source={source} onToggleSaved={toggleSaved} />
        )}
        skeleton={<StudentCardSkeletons />}
        empty={empty}
        offlineMessage="Search needs a connection. We’ll run it as soon as you’re back online."
      />
      <ActionSheet
        isOpen={isSortSheetOpen}
        onClose={() => setIsSortSheetOpen(false)}
        title="Sort by"
        actions={SORT_OPTIONS.map((option) => ({
          label: SORT_LABELS[option.sort],
          icon: option.icon,
          isSelected: option.sort === sort,
          onPress: () => setSort(option.sort),
        }))}
      />
    </>
  );
}

interface ResultRowProps {
  card: ProfileCard;
  source: CardListSource;
  onToggleSaved: (card: ProfileCard) => void;
}

const ResultRow = memo(function ResultRow({ card, source, onToggleSaved }: ResultRowProps) {
  const navigation = useNavigation();
  return (
    <StudentCard
      card={card}
      hasViewedMark
      onOpen={() => navigation.navigate('RecruiterProfile', { profileId: card.id, source })}
      action={
        <IconButton
          icon={card.saved ? 'bookmark' : 'bookmark-outline'}
          label={card.saved ? `Remove ${card.displayName} from Saved` : `Save ${card.displayName}`}
          variant="plain"
          color="iconMuted"
          isSelected={card.saved !== null}
          onPress={() => onToggleSaved(card)}
        />
      }
    />
  );
});
