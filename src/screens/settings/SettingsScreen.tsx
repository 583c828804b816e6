import { useNavigation } from '@react-navigation/native';

import { StudentSwitcher } from '@/components/families/StudentSwitcher';
import { AccountCard } from '@/components/settings/AccountCard';
import { NotificationSettingsCard } from '@/components/settings/NotificationSettingsCard';
import { StudentSettingsCard } from '@/components/settings/StudentSettingsCard';
import { Button, ListCard, ListRow, Screen, Text } from '@/components/ui';
import { buildSettings } from '@/config/buildSettings';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useRefreshCurrentUser } from '@/hooks/accounts/useCurrentUserQuery';
import { useIsVerified } from '@/hooks/accounts/useIsVerified';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { isFamilyRole } from '@/utils/roles';

export function SettingsScreen() {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const isVerified = useIsVerified();
  const refreshCurrentUser = useRefreshCurrentUser();
  const signOut = useSignOut();
  const isFamily = isFamilyRole(role);

  return (
    <Screen
      title="Settings"
      onRefresh={refreshCurrentUser}
      offlineMessage="You’re offline. Connect to change your settings."
    >
      <AccountCard />

      {isFamily && <StudentSwitcher />}
      {isFamily && <StudentSettingsCard />}

      {role === 'parent' && (
        <ListCard title="Your family">
          <ListRow
            icon="person-add"
            title="Add a student"
            onPress={() => navigation.navigate('AddStudent')}
          />
          <ListRow
            icon="ticket"
            title="Enter an invitation code"
            onPress={() => navigation.navigate('AcceptInvitation')}
          />
        </ListCard>
      )}

      {role === 'leader' && isVerified && (
        <ListCard title="Your program">
          <ListRow
            icon="people"
            title="Program leaders"
            onPress={() => navigation.navigate('ProgramLeaders')}
          />
        </ListCard>
      )}

      {(isFamily || role === 'recruiter') && <NotificationSettingsCard />}

      <ListCard title="Your data">
        <ListRow
          icon="download"
          title="Export data"
          onPress={() => navigation.navigate('ExportData')}
        />
        <ListRow
          icon="trash"
          isDestructive
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>

      <ListCard title="About">
        <ListRow
          icon="help-buoy"
          title="Help and support"
          onPress={() => navigation.navigate('Support')}
        />
        <ListRow
          icon="lock-closed"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="document-text"
          title="Terms of use"
          onPress={() => navigation.navigate('Terms')}
        />
      </ListCard>

      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="secondary"
        onPress={() => void signOut()}
      />
      <Text variant="caption" color="textMuted" align="center">
        Marquee {buildSettings.version}
      </Text>
    </Screen>
  );
}
