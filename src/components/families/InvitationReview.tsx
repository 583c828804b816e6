import { useNavigation } from '@react-navigation/native';

import { getErrorCodeMessage } from '@/api/errors';
import type { ReceivedFamilyInvitation } from '@/api/generated';
import { Banner, Button, ErrorBanner } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useOpenLinkedStudent } from '@/hooks/families/useOpenLinkedStudent';
import { useInvitationAnswers } from '@/hooks/families/useReceivedInvitations';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { formatShortDate } from '@/utils/dates';

import { FamilyHero } from './FamilyHero';
import { HighlightList } from './HighlightList';
import { describeInvitation, listInvitationHighlights } from './invitationText';
import { ParentAcceptanceForm } from './ParentAcceptanceForm';

interface InvitationProps {
  invitation: ReceivedFamilyInvitation;
}

export function InvitationReview({ invitation }: InvitationProps) {
  return (
    <>
      <FamilyHero
        name={invitation.studentFirstName}
        icon={invitation.kind === 'parent' ? 'heart' : 'sparkles'}
        title={describeInvitation(invitation)}
        message={`This invitation is open until ${formatShortDate(invitation.expiresAt)}.`}
      />
      <HighlightList items={listInvitationHighlights(invitation)} />
      <AcceptanceControls invitation={invitation} />
      <DeclineButton invitationId={invitation.id} />
    </>
  );
}

function AcceptanceControls({ invitation }: InvitationProps) {
  const { role } = useCurrentUser();

  if (invitation.kind === 'student_claim') {
    if (role === null) return <ClaimButton invitationId={invitation.id} />;
    return <Banner tone="warning" message={getErrorCodeMessage('new_account_required')} />;
  }
  if (role === null || role === 'parent') {
    return <ParentAcceptanceForm invitationId={invitation.id} />;
  }
  return <Banner tone="warning" message={getErrorCodeMessage('parent_account_required')} />;
}

function ClaimButton({ invitationId }: { invitationId: string }) {
  const { acceptAsStudent } = useInvitationAnswers();
  const openLinkedStudent = useOpenLinkedStudent();

  function claimProfile() {
    acceptAsStudent.mutate(
      { path: { invitation_id: invitationId } },
      { onSuccess: ({ profileId }) => void openLinkedStudent(profileId) },
    );
  }

  return (
    <>
      <ErrorBanner error={acceptAsStudent.error} />
      <Button
        label="This is me"
        isLoading={acceptAsStudent.isPending || acceptAsStudent.isSuccess}
        onPress={claimProfile}
      />
    </>
  );
}

function DeclineButton({ invitationId }: { invitationId: string }) {
  const navigation = useNavigation();
  const runConfirmedAction = useConfirmedAction();
  const { decline } = useInvitationAnswers();

  async function confirmDecline() {
    const isDeclined = await runConfirmedAction({
      prompt: {
        title: 'Decline this invitation?',
        message: 'Its link and code will stop working. They can always send you a new one.',
        confirmLabel: 'Decline invitation',
        isDestructive: true,
      },
      perform: () => decline.mutateAsync({ path: { invitation_id: invitationId } }),
      successMessage: 'Invitation declined.',
    });
    if (isDeclined && navigation.isFocused()) navigation.goBack();
  }

  return <Button label="Decline" variant="text" onPress={confirmDecline} />;
}
