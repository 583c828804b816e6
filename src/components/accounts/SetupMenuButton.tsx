import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionSheet, IconButton } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useSignOut } from '@/hooks/auth/useSignOut';

/** The account actions that a user needs before they can reach the Settings tab. */
export function SetupMenuButton() {
  const navigation = useNavigation();
  const { email } = useCurrentUser();
  const signOut = useSignOut();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Account options"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Your account"
        subtitle={email}
        actions={[
          {
            label: 'Help and support',
            icon: 'help-buoy',
            onPress: () => navigation.navigate('Support'),
          },
          { label: 'Sign out', icon: 'log-out', onPress: signOut },
          {
            label: 'Delete account',
            icon: 'trash',
            isDestructive: true,
            onPress: () => navigation.navigate('DeleteAccount'),
          },
        ]}
      />
    </>
  );
}
