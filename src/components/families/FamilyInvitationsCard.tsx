import { useNavigation } from '@react-navigation/native';

import { Avatar, LinkCard, Text } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useReceivedInvitations } from '@/hooks/families/useReceivedInvitations';

import { describeInvitation } from './invitationText';

/** Invitations to the signed-in email. Renders nothing when there is none to accept. */
export function FamilyInvitationsCard() {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { data: invitations } = useReceivedInvitations({
    enabled: role === null || role === 'parent',
  });

  return invitations?.map((invitation) => (
    <LinkCard
      key={invitation.id}
      isFeatured
      isCompact
      leading={<Avatar name={invitation.invitingParentName ?? invitation.studentFirstName} />}
      title={describeInvitation(invitation)}
      onPress={() => navigation.navigate('ReviewInvitation', { invitation })}
    >
      <Text variant="captionStrong" color="accentText">
        Review invitation
      </Text>
    </LinkCard>
  ));
}
