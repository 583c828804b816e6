import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Avatar, Card, Icon, Text } from '@/components/ui';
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
    <Card
      key={invitation.id}
      isFeatured
      isCompact
      onPress={() => navigation.navigate('ReviewInvitation', { invitation })}
    >
      <View className="flex-row items-center gap-3">
        <Avatar name={invitation.invitingParentName ?? invitation.studentFirstName} />
        <View className="flex-1">
          <Text variant="bodyStrong">{describeInvitation(invitation)}</Text>
          <Text variant="captionStrong" color="accentText">
            Review invitation
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="iconMuted" />
      </View>
    </Card>
  ));
}
