import { memo } from 'react';

import type { InviteStatus, RosterInvitationResponse } from '@/api/generated';
import { Avatar, ListRow } from '@/components/ui';
import { describeRecipient } from '@/services/programs/importRows';
import { formatRelativeDay } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const STATUS_DESCRIPTIONS: Record<InviteStatus, (sentAt: string) => string> = {
  sent: (sentAt) => `Sent ${formatRelativeDay(sentAt)}`,
  bounced: () => 'Didn’t arrive',
  joined: () => 'Joined',
};

interface InvitationRowProps {
  invitation: RosterInvitationResponse;
  onPress: (invitation: RosterInvitationResponse) => void;
}

export const InvitationRow = memo(function InvitationRow({
  invitation,
  onPress,
}: InvitationRowProps) {
  const { name, team, inviteStatus, sentAt } = invitation;
  const status = joinDetails(STATUS_DESCRIPTIONS[inviteStatus](sentAt), team);

  return (
    <ListRow
      leading={<Avatar name={name} size={40} />}
      title={name}
      subtitle={`${describeRecipient(invitation)}\n${status}`}
      subtitleColor={inviteStatus === 'bounced' ? 'danger' : 'textMuted'}
      onPress={() => onPress(invitation)}
    />
  );
});
