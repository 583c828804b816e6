import { useState } from 'react';

import { VerificationNotice } from '@/components/accounts/VerificationNotice';
import { RequestList } from '@/components/messaging/RequestList';
import { ThreadList } from '@/components/messaging/ThreadList';
import { Screen, SegmentedControl } from '@/components/ui';
import { useHasInbox, useInboxSummary } from '@/hooks/messaging/useInbox';

type InboxView = 'threads' | 'requests';

export function InboxScreen() {
  const hasInbox = useHasInbox();
  const { data: summary } = useInboxSummary();
  const [view, setView] = useState<InboxView>('threads');

  if (!hasInbox) {
    return (
      <Screen title="Inbox">
        <VerificationNotice />
      </Screen>
    );
  }

  return (
    <Screen title="Inbox" layout="fixed">
      <SegmentedControl<InboxView>
        options={[
          { value: 'threads', label: 'Messages', badgeCount: summary?.unreadMessageCount },
          { value: 'requests', label: 'Requests', badgeCount: summary?.pendingRequestCount },
        ]}
        value={view}
        onChange={setView}
        className="mx-gutter mb-3"
      />
      {view === 'threads' ? (
        <ThreadList onReviewRequests={() => setView('requests')} />
      ) : (
        <RequestList />
      )}
    </Screen>
  );
}
