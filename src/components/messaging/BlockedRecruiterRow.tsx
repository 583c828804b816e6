import { memo } from 'react';

import type { BlockedRecruiter } from '@/api/generated';
import { Avatar, Button, ListRow } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useBlockActions } from '@/hooks/messaging/useBlocks';
import { formatShortDate } from '@/utils/dates';

interface BlockedRecruiterRowProps {
  recruiter: BlockedRecruiter;
}

export const BlockedRecruiterRow = memo(function BlockedRecruiterRow({
  recruiter,
}: BlockedRecruiterRowProps) {
  const { profileId, canDecide } = useSelectedStudent();
  const blockActions = useBlockActions(profileId);

  return (
    <ListRow
      leading={<Avatar name={recruiter.displayName} />}
      title={recruiter.displayName}
      subtitle={`${recruiter.organizationName}\nBlocked ${formatShortDate(recruiter.blockedAt)}`}
      trailing={
        canDecide && (
          <Button
            label="Unblock"
            accessibilityLabel={`Unblock ${recruiter.displayName}`}
            variant="secondary"
            size="small"
            onPress={() => blockActions.unblock(recruiter)}
          />
        )
      }
    />
  );
});
