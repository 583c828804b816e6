import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Avatar, Card, Icon, Text } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { roleLabels } from '@/utils/roles';
import { joinDetails } from '@/utils/text';

export function AccountCard() {
  const navigation = useNavigation();
  const { displayName, email, role, membership } = useCurrentUser();
  const name = displayName || email;

  return (
    <Card accessibilityLabel="Account" onPress={() => navigation.navigate('Account')}>
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={56} />
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {email}
          </Text>
          <Text variant="captionStrong" color="accentText" numberOfLines={2}>
            {joinDetails(role && roleLabels[role], membership?.organizationName)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="iconMuted" />
      </View>
    </Card>
  );
}
