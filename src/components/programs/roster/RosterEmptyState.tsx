import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/ui';

interface RosterEmptyStateProps {
  isFiltered: boolean;
  hasInvitations: boolean;
  onClearFilters: () => void;
}

export function RosterEmptyState({
  isFiltered,
  hasInvitations,
  onClearFilters,
}: RosterEmptyStateProps) {
  const navigation = useNavigation();

  if (isFiltered) {
    return (
      <EmptyState
        icon="search"
        title="No students match"
        message="Try another name, or remove a filter."
        actionLabel="Clear filters"
        onAction={onClearFilters}
      />
    );
  }
  if (hasInvitations) {
    return (
      <EmptyState
        icon="paper-plane"
        title="Your invites are out"
        message="Students appear here as soon as they or a parent accept."
        actionLabel="See invitations"
        onAction={() => navigation.navigate('RosterInvitations')}
      />
    );
  }
  return (
    <EmptyState
      icon="people"
      title="Bring in your students"
      message="Import the roster you already have, then see who’s ready and who needs a hand."
      actionLabel="Import a roster"
      onAction={() => navigation.navigate('Tabs', { screen: 'Import' })}
    />
  );
}
