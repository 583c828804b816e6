import type { ReceivedLeaderInvitation } from '@/api/generated';
import { Button, Card, useConfirm, useToast } from '@/components/ui';
import {
  useAcceptLeaderInvitation,
  useLeaderInvitations,
} from '@/hooks/programs/useProgramLeaders';

/** Invitations to lead another program. Renders nothing when there is none. */
export function LeaderInvitationCard() {
  const confirm = useConfirm();
  const toast = useToast();
  const { data: invitations } = useLeaderInvitations();
  const accept = useAcceptLeaderInvitation();

  async function acceptInvitation({ id, organizationName }: ReceivedLeaderInvitation) {
    const isConfirmed = await confirm({
      title: `Join ${organizationName}?`,
      message:
        'It replaces the organization on your account. We’ll verify you for it before you see any student.',
      confirmLabel: 'Join',
    });
    if (isConfirmed) accept.mutate(id, { onError: (error) => toast.showError(error) });
  }

  return invitations?.map((invitation) => (
    <Card
      key={invitation.id}
      isFeatured
      title={`Help lead ${invitation.organizationName}`}
      subtitle="One of its leaders invited you to share their roster."
    >
      <Button
        label="Accept invitation"
        isLoading={accept.isPending}
        onPress={() => acceptInvitation(invitation)}
      />
    </Card>
  ));
}
