import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { MembershipCard } from '@/components/accounts/MembershipCard';
import { EditNameSheet } from '@/components/settings/EditNameSheet';
import { Avatar, ListCard, ListRow, Screen, StatusTag, Text } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useIsVerified } from '@/hooks/accounts/useIsVerified';
import { roleLabels } from '@/utils/roles';

export function AccountScreen() {
  const navigation = useNavigation();
  const { displayName, email, role, membership } = useCurrentUser();
  // An admin verified this name against the staff page.
  const isNameLocked = useIsVerified();
  const [isEditingName, setIsEditingName] = useState(false);

  function editName() {
    if (role === 'student') navigation.navigate('ProfileSection', { section: 'basics' });
    else setIsEditingName(true);
  }

  return (
    <Screen header="back" title="Account">
      <View className="items-center gap-3 py-2">
        <Avatar name={displayName || email} size={88} />
        <View>{role && <StatusTag label={roleLabels[role]} tone="accent" />}</View>
      </View>
      <ListCard>
        <ListRow
          icon="person"
          title="Name"
          subtitle={displayName}
          onPress={isNameLocked ? undefined : editName}
        />
        <ListRow
          icon="mail"
          title="Email"
          subtitle={email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
      </ListCard>
      {membership && <MembershipCard membership={membership} />}
      <Text variant="caption" color="textMuted" align="center" className="px-4">
        {isNameLocked
          ? 'Families rely on your verified name and organization. Contact support to change them.'
          : 'You sign in with your email, so use one that you’ll keep. School addresses expire.'}
      </Text>
      {isEditingName && <EditNameSheet onClose={() => setIsEditingName(false)} />}
    </Screen>
  );
}
