import type { ContactRequestResponse } from '@/api/generated';
import { IconTile, LinkCard, PagedList, SkeletonRows, Text } from '@/components/ui';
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
    <LinkCard
      isFeatured
      isCompact
      leading={<IconTile icon="mail-unread" size={44} />}
      title={formatCount(pendingCount, 'new contact request')}
      onPress={onReviewRequests}
    >
      <Text variant="caption" color="textMuted">
        Waiting for your answer
      </Text>
    </LinkCard>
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
