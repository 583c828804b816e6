import { useState } from 'react';

import type { MembershipReview, MembershipStatus } from '@/api/generated';
import { EmptyState, PagedList, SkeletonCard, SkeletonGroup } from '@/components/ui';
import { useMemberships } from '@/hooks/moderation/useAdminQueues';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';

import { MembershipCard } from './MembershipCard';
import { RejectMembershipSheet } from './RejectMembershipSheet';

const EMPTY_STATES: Record<MembershipStatus, { title: string; message: string }> = {
  pending: {
    title: 'Nobody is waiting',
    message: 'New recruiters and program leaders appear here, oldest first.',
  },
  active: { title: 'Nobody is verified yet', message: 'Accounts that you verify appear here.' },
  rejected: {
    title: 'Nobody is rejected',
    message: 'A rejected account stays here until its owner applies again.',
  },
};

export function MembershipList({ status }: { status: MembershipStatus }) {
  const query = useMemberships(status);
  useRefetchOnFocus(query.refetch);
  const [membershipToReject, setMembershipToReject] = useState<MembershipReview | null>(null);

  return (
    <>
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <MembershipCard membership={item} onReject={setMembershipToReject} />
        )}
        skeleton={
          <SkeletonGroup>
            <SkeletonCard lineCount={7} />
            <SkeletonCard lineCount={7} />
          </SkeletonGroup>
        }
        empty={
          <EmptyState
            icon="shield-checkmark"
            {...EMPTY_STATES[status]}
            actionLabel="Check again"
            onAction={query.refetch}
          />
        }
      />
      {membershipToReject && (
        <RejectMembershipSheet
          membership={membershipToReject}
          onClose={() => setMembershipToReject(null)}
        />
      )}
    </>
  );
}
