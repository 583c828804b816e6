import { useMemo, useState } from 'react';
import { View } from 'react-native';

import type { SearchFilters } from '@/api/generated';
import { VerificationNotice } from '@/components/accounts/VerificationNotice';
import { ActiveFilterChips } from '@/components/discovery/ActiveFilterChips';
import { FilterSheet } from '@/components/discovery/FilterSheet';
import {
  compactFilters,
  MAX_NAME_LENGTH,
  MIN_NAME_LENGTH,
  toNameFilter,
} from '@/components/discovery/filters';
import { SaveSearchSheet } from '@/components/discovery/SaveSearchSheet';
import { SearchResults } from '@/components/discovery/SearchResults';
import { EmptyState, IconButton, Screen, SearchField, TextLink } from '@/components/ui';
import { useIsVerified } from '@/hooks/accounts/useIsVerified';
import { useHiddenProfileSync } from '@/hooks/discovery/useHiddenProfileSync';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

export function DiscoverScreen() {
  // Discover is a recruiter's first tab, so this subscription lasts as long as the session.
  useHiddenProfileSync();

  if (useIsVerified()) return <VerifiedDiscover />;
  return (
    <Screen title="Discover">
      <VerificationNotice />
    </Screen>
  );
}

function VerifiedDiscover() {
  const [nameText, setNameText] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const [openSheet, setOpenSheet] = useState<'filters' | 'save' | null>(null);
  const debouncedNameText = useDebouncedValue(nameText);
  const name = toNameFilter(debouncedNameText);
  const appliedFilters = useMemo(() => compactFilters({ ...filters, name }), [filters, name]);
  const hasFilters = Object.keys(appliedFilters).length > 0;
  const isNameTooShort = debouncedNameText.trim() !== '' && name === null;

  function clearFilters() {
    setNameText('');
    setFilters({});
  }

  return (
    <Screen
      title="Discover"
      layout="fixed"
      offlineMessage="You’re offline. Search will work again when you reconnect."
    >
      <View className="gap-2 px-gutter">
        <View className="flex-row gap-2.5">
          <SearchField
            value={nameText}
            onChangeText={setNameText}
            placeholder="Search by name"
            maxLength={MAX_NAME_LENGTH}
            hint={isNameTooShort ? `Type at least ${MIN_NAME_LENGTH} letters.` : undefined}
            className="flex-1"
          />
          <IconButton
            icon="options"
            label="Filters"
            variant="accent"
            shape="square"
            onPress={() => setOpenSheet('filters')}
          />
        </View>
        <ActiveFilterChips filters={filters} onChange={setFilters} />
      </View>
      <SearchResults
        filters={appliedFilters}
        accessory={
          hasFilters && <TextLink label="Save search" onPress={() => setOpenSheet('save')} />
        }
        empty={
          hasFilters ? (
            <EmptyState
              icon="search"
              title="No students match"
              message="Remove a filter, or save this search and we’ll count new matches for you."
              actionLabel="Clear filters"
              onAction={clearFilters}
            />
          ) : (
            <EmptyState
              icon="people"
              title="No students yet"
              message="Students appear here once they choose to be found. Pull down to check again."
            />
          )
        }
      />
      {openSheet === 'filters' && (
        <FilterSheet
          filters={filters}
          name={name}
          onApply={setFilters}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'save' && (
        <SaveSearchSheet filters={appliedFilters} onClose={() => setOpenSheet(null)} />
      )}
    </Screen>
  );
}
