import { useNavigation } from '@react-navigation/native';

import { IconTile, LinkCard, Text } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useProgramInvitations } from '@/hooks/programs/useLinkedPrograms';

/** Roster invitations to the signed-in email. Renders nothing when there is none. */
export function ProgramInvitationsCard() {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { data: invitations } = useProgramInvitations();

  return invitations?.map((invitation) => (
    <LinkCard
      key={invitation.id}
      isFeatured
      isCompact
      leading={<IconTile icon="people" size={44} />}
      title={`${invitation.organizationName} invited ${role === 'parent' ? invitation.studentName : 'you'}`}
      onPress={() => navigation.navigate('ProgramInvitation', { invitation })}
    >
      <Text variant="captionStrong" color="accentText">
        Review invitation
      </Text>
    </LinkCard>
  ));
}
