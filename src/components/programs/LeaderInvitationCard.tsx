import type { ReceivedLeaderInvitation } from '@/api/generated';
import { Button, Card } from '@/components/ui';
import {
  useAcceptLeaderInvitation,
  useLeaderInvitations,
} from '@/hooks/programs/useProgramLeaders';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

/** Invitations to lead another program. Renders nothing when there is none. */
export function LeaderInvitationCard() {
  const runConfirmedAction = useConfirmedAction();
  const { data: invitations } = useLeaderInvitations();
  const accept = useAcceptLeaderInvitation();

  function acceptInvitation({ id, organizationName }: ReceivedLeaderInvitation) {
    return runConfirmedAction({
      prompt: {
        title: `Join ${organizationName}?`,
        message:
          'It replaces the organization on your account. We’ll verify you for it before you see any student.',
        confirmLabel: 'Join',
      },
      perform: () => accept.mutateAsync(id),
      successMessage: `We’re verifying you for ${organizationName}.`,
    });
  }

  return invitations?.map((invitation) => (
    <Card
      key={invitation.id}
      isFeatured
      title={`Help lead ${invitation.organizationName}`}
      subtitle="One of its leaders invited you to share their roster."
    >
      <Button label="Accept invitation" onPress={() => acceptInvitation(invitation)} />
    </Card>
  ));
}
