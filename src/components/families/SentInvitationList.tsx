import { useState } from 'react';

import type { SentFamilyInvitation } from '@/api/generated';
import { ActionSheet, IconButton, ListCard, ListRow, useToast } from '@/components/ui';
import { useSendInvitation, useWithdrawInvitation } from '@/hooks/families/useFamily';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { formatShortDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

interface SentInvitationListProps {
  profileId: string;
  invitations: SentFamilyInvitation[];
}

export function SentInvitationList({ profileId, invitations }: SentInvitationListProps) {
  if (invitations.length === 0) return null;
  return (
    <ListCard title="Waiting for an answer">
      {invitations.map((invitation) => (
        // A resend replaces the id; keying by email keeps the row mounted until it completes.
        <SentInvitationRow key={invitation.email} profileId={profileId} invitation={invitation} />
      ))}
    </ListCard>
  );
}

function describeInvitee({ kind, canEdit }: SentFamilyInvitation): string {
  if (kind === 'student_claim') return 'Student';
  return canEdit ? 'Parent' : 'Parent, view only';
}

interface SentInvitationRowProps {
  profileId: string;
  invitation: SentFamilyInvitation;
}

function SentInvitationRow({ profileId, invitation }: SentInvitationRowProps) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const runConfirmedAction = useConfirmedAction();
  const toast = useToast();
  const sendInvitation = useSendInvitation(profileId);
  const withdrawInvitation = useWithdrawInvitation(profileId);

  function resendInvitation() {
    sendInvitation.mutate(invitation, {
      onSuccess: () => toast.showSuccess('Sent again, with a new code'),
      onError: toast.showError,
    });
  }

  function confirmWithdrawal() {
    return runConfirmedAction({
      prompt: {
        title: 'Withdraw this invitation?',
        message: `The link and code sent to ${invitation.email} will stop working.`,
        confirmLabel: 'Withdraw',
        isDestructive: true,
      },
      perform: () => withdrawInvitation.mutateAsync(invitation.id),
      successMessage: 'Invitation withdrawn.',
    });
  }

  return (
    <>
      <ListRow
        icon="mail-unread"
        iconColor="warning"
        title={invitation.email}
        titleLines={3}
        subtitle={joinDetails(
          describeInvitee(invitation),
          `Expires ${formatShortDate(invitation.expiresAt)}`,
        )}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            label={`Options for ${invitation.email}`}
            variant="plain"
            color="iconMuted"
            isLoading={sendInvitation.isPending || withdrawInvitation.isPending}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Invitation"
        subtitle={invitation.email}
        actions={[
          { label: 'Send again', icon: 'paper-plane', onPress: resendInvitation },
          {
            label: 'Withdraw invitation',
            icon: 'close-circle',
            isDestructive: true,
            onPress: confirmWithdrawal,
          },
        ]}
      />
    </>
  );
}
