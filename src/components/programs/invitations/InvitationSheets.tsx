import { useState } from 'react';

import type { RosterInvitationResponse, RosterRowInput } from '@/api/generated';
import { ActionSheet, useToast } from '@/components/ui';
import { useResendInvitation, useWithdrawInvitation } from '@/hooks/programs/useRosterInvitations';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { getRowErrors } from '@/services/programs/importErrors';
import { describeRecipient } from '@/services/programs/importRows';

import { StudentDetailsSheet, type RowVerdict } from '../StudentDetailsSheet';

const BOUNCE_NOTICE = 'This invite didn’t arrive. Check the email address.';

interface InvitationSheetsProps {
  invitation: RosterInvitationResponse;
  isMenuOpen: boolean;
  onCloseMenu: () => void;
}

/** The menu of an unaccepted invitation, and the form that it opens. */
export function InvitationSheets({ invitation, isMenuOpen, onCloseMenu }: InvitationSheetsProps) {
  const runConfirmedAction = useConfirmedAction();
  const toast = useToast();
  const resend = useResendInvitation(invitation.id);
  const withdraw = useWithdrawInvitation(invitation.id);
  const [isEditing, setIsEditing] = useState(false);
  const onError = (error: unknown) => toast.showError(error);
  const showResent = () => toast.showSuccess('Invite sent again.');

  async function saveAndResend(details: RosterRowInput): Promise<RowVerdict> {
    try {
      await resend.mutateAsync(details, { onSuccess: showResent });
      return { errors: [] };
    } catch (error) {
      const errors = getRowErrors(error);
      if (errors.length === 0) throw error;
      return { errors };
    }
  }

  function confirmWithdrawal() {
    return runConfirmedAction({
      prompt: {
        title: `Withdraw ${invitation.name}’s invite?`,
        message: 'Its link and code will stop working.',
        confirmLabel: 'Withdraw',
        isDestructive: true,
      },
      perform: () => withdraw.mutateAsync(),
      successMessage: 'Invite withdrawn.',
    });
  }

  return (
    <>
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={onCloseMenu}
        title={invitation.name}
        subtitle={describeRecipient(invitation)}
        actions={[
          { label: 'Edit and resend', icon: 'create', onPress: () => setIsEditing(true) },
          {
            label: 'Resend',
            icon: 'paper-plane',
            onPress: () => resend.mutate(invitation, { onSuccess: showResent, onError }),
          },
          {
            label: 'Withdraw invite',
            icon: 'trash',
            isDestructive: true,
            onPress: confirmWithdrawal,
          },
        ]}
      />
      {isEditing && (
        <StudentDetailsSheet
          title="Edit invite"
          student={invitation}
          problem={invitation.inviteStatus === 'bounced' ? BOUNCE_NOTICE : undefined}
          submitLabel="Save and resend"
          onSubmit={saveAndResend}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
