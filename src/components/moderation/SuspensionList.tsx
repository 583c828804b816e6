import { memo } from 'react';

import type { Suspension } from '@/api/generated';
import { Avatar, Button, EmptyState, ListRow, PagedList, SkeletonRows } from '@/components/ui';
import { useReinstateSubject } from '@/hooks/moderation/useAdminActions';
import { useSuspensions } from '@/hooks/moderation/useAdminQueues';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { formatShortDate } from '@/utils/dates';
import { roleLabels } from '@/utils/roles';
import { joinDetails } from '@/utils/text';

const SuspensionRow = memo(function SuspensionRow({ suspension }: { suspension: Suspension }) {
  const { id, displayName, role, suspendedAt } = suspension;
  const reinstateSubject = useReinstateSubject();
  const runConfirmedAction = useConfirmedAction();

  function confirmReinstatement() {
    return runConfirmedAction({
      prompt: {
        title: `Reinstate ${displayName}?`,
        message: 'They’ll be able to use Marquee again right away.',
        confirmLabel: 'Reinstate',
      },
      perform: () => reinstateSubject.mutateAsync({ path: { subject_id: id } }),
      successMessage: `${displayName} is reinstated`,
    });
  }

  return (
    <ListRow
      leading={<Avatar name={displayName} size={40} />}
      title={displayName}
      subtitle={joinDetails(roleLabels[role], formatShortDate(suspendedAt))}
      trailing={
        <Button
          key={id}
          label="Reinstate"
          accessibilityLabel={`Reinstate ${displayName}`}
          variant="secondary"
          size="small"
          onPress={confirmReinstatement}
        />
      }
    />
  );
});

export function SuspensionList() {
  const query = useSuspensions();

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <SuspensionRow suspension={item} />}
      separator="divider"
      skeleton={<SkeletonRows />}
      empty={
        <EmptyState
          icon="ban"
          title="Nobody is suspended"
          message="When you suspend an account from a report, you can reinstate it here."
        />
      }
    />
  );
}
