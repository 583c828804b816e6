import { useState } from 'react';

import type { ReportStatus } from '@/api/generated';
import { ReportList } from '@/components/moderation/ReportList';
import { SuspensionList } from '@/components/moderation/SuspensionList';
import { Screen, SegmentedControl } from '@/components/ui';
import { useAdminQueueCounts } from '@/hooks/moderation/useAdminQueueCounts';

export function ReportQueueScreen() {
  const [segment, setSegment] = useState<ReportStatus | 'suspended'>('open');
  const { reportCount } = useAdminQueueCounts();

  return (
    <Screen title="Reports" layout="fixed">
      <SegmentedControl
        className="mx-gutter mb-card"
        value={segment}
        onChange={setSegment}
        options={[
          { value: 'open', label: 'Open', badgeCount: reportCount },
          { value: 'closed', label: 'Closed' },
          { value: 'suspended', label: 'Suspended' },
        ]}
      />
      {segment === 'suspended' ? <SuspensionList /> : <ReportList key={segment} status={segment} />}
    </Screen>
  );
}
