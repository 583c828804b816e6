import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Card, Icon, IconTile, Text } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useProgramInvitations } from '@/hooks/programs/useLinkedPrograms';

/** Roster invitations to the signed-in email. Renders nothing when there is none. */
export function ProgramInvitationsCard() {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { data: invitations } = useProgramInvitations();

  return invitations?.map((invitation) => (
    <Card
      key={invitation.id}
      isFeatured
      isCompact
      onPress={() => navigation.navigate('ProgramInvitation', { invitation })}
    >
      <View className="flex-row items-center gap-3">
        <IconTile icon="people" size={44} />
        <View className="flex-1">
          <Text variant="bodyStrong">
            {`${invitation.organizationName} invited ${role === 'parent' ? invitation.studentName : 'you'}`}
          </Text>
          <Text variant="captionStrong" color="accentText">
            Review invitation
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="iconMuted" />
      </View>
    </Card>
  ));
}
