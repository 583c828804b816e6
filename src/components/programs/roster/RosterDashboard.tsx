import { useState } from 'react';
import { View } from 'react-native';

import type { RosterStudent } from '@/api/generated';
import { Banner, IconButton, PagedList, Screen, SearchField, SkeletonRows } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useRosterStudents, useRosterSummary, useRosterSync } from '@/hooks/programs/useRoster';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';

import { LeaderInvitationCard } from '../LeaderInvitationCard';
import { RosterEmptyState } from './RosterEmptyState';
import { RosterFilters, type RosterFilterValues } from './RosterFilters';
import { RosterMenuButton } from './RosterMenuButton';
import { RosterOverview, RosterOverviewSkeleton } from './RosterOverview';
import { RosterStudentRow } from './RosterStudentRow';
import { RosterTableHeader, type RosterOrder } from './RosterTableHeader';

const renderStudent = ({ item }: { item: RosterStudent }) => <RosterStudentRow student={item} />;
const getProfileId = (student: RosterStudent) => student.profileId;

export function RosterDashboard() {
  const isOnline = useIsOnline();
  const { membership } = useCurrentUser();
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [filters, setFilters] = useState<RosterFilterValues>({});
  const [order, setOrder] = useState<RosterOrder>({ sort: 'name', descending: false });
  const search = useDebouncedValue(searchText?.trim() || undefined);
  const query = { ...filters, ...order, search };
  const students = useRosterStudents(query);
  const summaryQuery = useRosterSummary();
  useRosterSync();

  const summary = summaryQuery.data;
  const isSearching = searchText !== null;
  const hasStudents = Boolean(summary?.joinedCount);
  const hasInvitations = Boolean(summary && summary.sentCount + summary.bouncedCount > 0);

  /** Also serves the error state's Retry, which has to bring back the totals. */
  function refetchDashboard() {
    void summaryQuery.refetch();
    return students.refetch();
  }

  function clearFilters() {
    setFilters({});
    setSearchText(null);
  }

  const header = (
    <View className="gap-2">
      {summaryQuery.isLoading && isOnline && <RosterOverviewSkeleton />}
      {!summary && summaryQuery.isError && students.data && (
        <Banner
          tone="danger"
          message="We couldn’t load your totals."
          actionLabel="Retry"
          onAction={summaryQuery.refetch}
        />
      )}
      {summary && !hasStudents && !hasInvitations && <LeaderInvitationCard />}
      {summary && (hasStudents || hasInvitations) && !isSearching && (
        <RosterOverview
          summary={summary}
          selectedReadiness={filters.readiness ?? undefined}
          onSelectReadiness={(readiness) => setFilters({ ...filters, readiness })}
        />
      )}
      {summary && hasStudents && (
        <View>
          <RosterFilters summary={summary} filters={filters} onChange={setFilters} />
          <RosterTableHeader order={order} onChange={setOrder} />
        </View>
      )}
    </View>
  );

  return (
    <Screen
      title="Roster"
      eyebrow={membership?.organizationName}
      layout="fixed"
      headerRight={
        <>
          {(hasStudents || isSearching) && (
            <IconButton
              icon={isSearching ? 'close' : 'search'}
              label={isSearching ? 'Close search' : 'Search students'}
              onPress={() => setSearchText(isSearching ? null : '')}
            />
          )}
          <RosterMenuButton query={query} />
        </>
      }
    >
      {isSearching && (
        <SearchField
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
          placeholder="Search by name"
          className="mx-gutter mb-2"
        />
      )}
      <PagedList
        query={{ ...students, refetch: refetchDashboard }}
        renderItem={renderStudent}
        keyExtractor={getProfileId}
        separator="divider"
        header={header}
        skeleton={
          <View className="pt-5">
            <SkeletonRows count={5} />
          </View>
        }
        empty={
          <RosterEmptyState
            isFiltered={hasStudents}
            hasInvitations={hasInvitations}
            onClearFilters={clearFilters}
          />
        }
      />
    </Screen>
  );
}
