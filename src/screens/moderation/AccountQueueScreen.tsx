import { useState } from 'react';

import type { MembershipStatus } from '@/api/generated';
import { MembershipList } from '@/components/moderation/MembershipList';
import { Screen, SegmentedControl } from '@/components/ui';
import { useAdminQueueCounts } from '@/hooks/moderation/useAdminQueueCounts';

export function AccountQueueScreen() {
  const [status, setStatus] = useState<MembershipStatus>('pending');
  const { accountCount } = useAdminQueueCounts();

  return (
    <Screen title="Accounts" layout="fixed">
      <SegmentedControl
        className="mx-gutter mb-card"
        value={status}
        onChange={setStatus}
        options={[
          { value: 'pending', label: 'Waiting', badgeCount: accountCount },
          { value: 'active', label: 'Verified' },
          { value: 'rejected', label: 'Rejected' },
        ]}
      />
      <MembershipList key={status} status={status} />
    </Screen>
  );
}
