import { useState } from 'react';

import type { ContactRequestResponse, RequestStatus } from '@/api/generated';
import { zRequestStatus } from '@/api/generated/zod.gen';
import { Chip, ChipRow, EmptyState, PagedList, SkeletonCard, SkeletonGroup } from '@/components/ui';
import { useRequests } from '@/hooks/messaging/useInbox';

import { InboxEmptyState } from './InboxEmptyState';
import { RequestCard } from './RequestCard';
import { STATUS_TAGS } from './requestText';

function renderRequest({ item }: { item: ContactRequestResponse }) {
  return <RequestCard request={item} />;
}

export function RequestList() {
  const [selectedStatus, setSelectedStatus] = useState<RequestStatus>();
  const query = useRequests(selectedStatus);
  const showAll = () => setSelectedStatus(undefined);

  return (
    <PagedList
      query={query}
      renderItem={renderRequest}
      header={
        <ChipRow isScrollable className="mb-3">
          <Chip label="All" isSelected={!selectedStatus} onPress={showAll} />
          {zRequestStatus.options.map((status) => (
            <Chip
              key={status}
              label={STATUS_TAGS[status].label}
              isSelected={status === selectedStatus}
              onPress={() => setSelectedStatus(status)}
            />
          ))}
        </ChipRow>
      }
      skeleton={
        <SkeletonGroup>
          <SkeletonCard lineCount={4} />
          <SkeletonCard lineCount={4} />
        </SkeletonGroup>
      }
      empty={
        selectedStatus ? (
          <EmptyState
            icon="mail-open"
            title={`No ${STATUS_TAGS[selectedStatus].label.toLowerCase()} requests`}
            message="Nothing matches this filter right now."
            actionLabel="Show all requests"
            onAction={showAll}
          />
        ) : (
          <InboxEmptyState icon="mail-open" title="No requests yet" />
        )
      }
      offlineMessage="Your requests will load when you reconnect."
    />
  );
}
