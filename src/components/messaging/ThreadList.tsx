import type { ContactRequestResponse } from '@/api/generated';
import { Card, ListRow, PagedList, SkeletonRows } from '@/components/ui';
import { useInboxSummary, useThreads } from '@/hooks/messaging/useInbox';
import { formatCount } from '@/utils/numbers';

import { InboxEmptyState } from './InboxEmptyState';
import { ThreadRow } from './ThreadRow';

function renderThread({ item }: { item: ContactRequestResponse }) {
  return <ThreadRow request={item} />;
}

export function ThreadList({ onReviewRequests }: { onReviewRequests: () => void }) {
  const query = useThreads();
  const pendingCount = useInboxSummary().data?.pendingRequestCount ?? 0;

  const requestPrompt = (
    <Card isFeatured isCompact onPress={onReviewRequests} className="mb-1 py-1.5">
      <ListRow
        icon="mail-unread"
        title={formatCount(pendingCount, 'new contact request')}
        subtitle="Waiting for your answer"
        hasChevron
      />
    </Card>
  );

  return (
    <PagedList
      query={query}
      renderItem={renderThread}
      separator="divider"
      header={pendingCount > 0 ? requestPrompt : undefined}
      skeleton={<SkeletonRows count={6} />}
      empty={<InboxEmptyState icon="chatbubbles" title="No conversations yet" />}
      offlineMessage="Your conversations will load when you reconnect."
    />
  );
}
