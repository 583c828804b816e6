import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { ProfileCard, ProspectStatus } from '@/api/generated';
import { Chip, ChipRow, EmptyState, getPagedItems, IconButton, PagedList } from '@/components/ui';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { getCardListOptions, type CardListSource } from '@/services/discovery/cardQueries';

import { ProspectSheets, type ProspectSheetRequest } from './ProspectSheets';
import { PROSPECT_STATUS_ORDER, PROSPECT_STATUSES } from './prospectStatuses';
import { ProspectSummary } from './ProspectSummary';
import { StudentCard, StudentCardSkeletons } from './StudentCard';

const EMPTY_STATES = {
  saved: {
    icon: 'bookmark',
    title: 'No saved students yet',
    message: 'Tap the bookmark on a student to keep them here, with your own notes.',
  },
  following: {
    icon: 'notifications',
    title: 'You aren’t following anyone yet',
    message: 'Follow a student and we’ll show a badge here when they add film, grades or games.',
  },
} as const;

interface SavedProfileListProps {
  list: keyof typeof EMPTY_STATES;
  onFindStudents: () => void;
}

export function SavedProfileList({ list, onFindStudents }: SavedProfileListProps) {
  const [status, setStatus] = useState<ProspectStatus>();
  const [sheetRequest, setSheetRequest] = useState<ProspectSheetRequest | null>(null);
  const source = useMemo<CardListSource>(
    () => ({ kind: 'saved', query: { followedOnly: list === 'following', status } }),
    [list, status],
  );
  const cardsQuery = useInfiniteQuery(getCardListOptions(source));
  useRefetchOnFocus(cardsQuery.refetch);
  const hasNothingToFilter = !status && cardsQuery.data && !getPagedItems(cardsQuery.data).length;

  return (
    <>
      {!hasNothingToFilter && (
        <View className="px-gutter pb-2.5">
          <ChipRow isScrollable>
            <Chip label="All" isSelected={!status} onPress={() => setStatus(undefined)} />
            {PROSPECT_STATUS_ORDER.map((option) => (
              <Chip
                key={option}
                label={PROSPECT_STATUSES[option].label}
                isSelected={option === status}
                onPress={() => setStatus(option)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <PagedList
        key={status}
        query={cardsQuery}
        renderItem={({ item }) => <SavedRow card={item} source={source} onEdit={setSheetRequest} />}
        skeleton={<StudentCardSkeletons />}
        empty={
          status ? (
            <EmptyState
              icon={PROSPECT_STATUSES[status].icon}
              title={`No one is marked ${PROSPECT_STATUSES[status].label}`}
              message="Tap the status on a student’s card to move them here."
              actionLabel="Show everyone"
              onAction={() => setStatus(undefined)}
            />
          ) : (
            <EmptyState
              {...EMPTY_STATES[list]}
              actionLabel="Find students"
              onAction={onFindStudents}
            />
          )
        }
      />
      <ProspectSheets request={sheetRequest} onChange={setSheetRequest} />
    </>
  );
}

interface SavedRowProps {
  card: ProfileCard;
  source: CardListSource;
  onEdit: (request: ProspectSheetRequest) => void;
}

const SavedRow = memo(function SavedRow({ card, source, onEdit }: SavedRowProps) {
  const navigation = useNavigation();
  return (
    <StudentCard
      card={card}
      onOpen={() => navigation.navigate('RecruiterProfile', { profileId: card.id, source })}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${card.displayName}`}
          variant="plain"
          color="iconMuted"
          onPress={() => onEdit({ kind: 'menu', card })}
        />
      }
    >
      <ProspectSummary card={card} onEdit={onEdit} noteLineCount={2} />
    </StudentCard>
  );
});
