import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import type { InviteStatus, RosterInvitationResponse } from '@/api/generated';
import { InvitationRow } from '@/components/programs/invitations/InvitationRow';
import { InvitationSheets } from '@/components/programs/invitations/InvitationSheets';
import {
  EmptyState,
  PagedList,
  Screen,
  SearchField,
  SegmentedControl,
  SkeletonRows,
  type IconName,
} from '@/components/ui';
import { useRosterSummary } from '@/hooks/programs/useRoster';
import { useRosterInvitations } from '@/hooks/programs/useRosterInvitations';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

const EMPTY_STATES: Record<InviteStatus, { icon: IconName; title: string; message: string }> = {
  sent: {
    icon: 'paper-plane',
    title: 'No invites waiting',
    message: 'Import a roster to invite more students.',
  },
  bounced: {
    icon: 'checkmark-circle',
    title: 'Nothing bounced',
    message: 'If an invite doesn’t arrive, you can correct the address here.',
  },
  joined: {
    icon: 'people',
    title: 'Nobody has joined yet',
    message: 'A word at practice or rehearsal usually does it.',
  },
};

export function RosterInvitationsScreen({
  route,
}: StaticScreenProps<{ status: InviteStatus } | undefined>) {
  const navigation = useNavigation();
  const [status, setStatus] = useState(route.params?.status ?? 'sent');
  const [searchText, setSearchText] = useState('');
  const [selectedInvitation, setSelectedInvitation] = useState<RosterInvitationResponse>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const invitations = useRosterInvitations({ status, search });
  const summary = useRosterSummary();

  const openInvitation = useCallback(
    (invitation: RosterInvitationResponse) => {
      if (invitation.profileId) {
        navigation.navigate('RosterStudent', { profileId: invitation.profileId });
      } else {
        setSelectedInvitation(invitation);
        setIsMenuOpen(true);
      }
    },
    [navigation],
  );

  return (
    <Screen title="Invitations" header="back" layout="fixed">
      <View className="gap-3 px-gutter pb-2">
        <SegmentedControl<InviteStatus>
          options={[
            { value: 'sent', label: 'Sent' },
            { value: 'bounced', label: 'Bounced', badgeCount: summary.data?.bouncedCount },
            { value: 'joined', label: 'Joined' },
          ]}
          value={status}
          onChange={setStatus}
        />
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder="Search by name or email"
        />
      </View>
      <PagedList
        query={invitations}
        onRefresh={summary.refetch}
        renderItem={({ item }) => <InvitationRow invitation={item} onPress={openInvitation} />}
        separator="divider"
        skeleton={<SkeletonRows count={6} />}
        empty={
          search ? (
            <EmptyState
              icon="search"
              title="No invites match"
              message="Check the spelling, or look under another tab."
              actionLabel="Clear search"
              onAction={() => setSearchText('')}
            />
          ) : (
            <EmptyState
              {...EMPTY_STATES[status]}
              actionLabel={status === 'sent' ? 'Import a roster' : undefined}
              onAction={() => navigation.navigate('Tabs', { screen: 'Import' }, { pop: true })}
            />
          )
        }
      />
      {selectedInvitation && (
        <InvitationSheets
          invitation={selectedInvitation}
          isMenuOpen={isMenuOpen}
          onCloseMenu={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
