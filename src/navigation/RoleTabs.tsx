import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentType, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Role } from '@/api/generated';
import type { IconName } from '@/components/ui';
import { useFollowUpdateCount } from '@/hooks/discovery/useFollowUpdateCount';
import { useUnreadCount } from '@/hooks/messaging/useUnreadCount';
import { useAdminQueueCounts } from '@/hooks/moderation/useAdminQueueCounts';
import { DiscoverScreen } from '@/screens/discovery/DiscoverScreen';
import { SavedScreen } from '@/screens/discovery/SavedScreen';
import { InboxScreen } from '@/screens/messaging/InboxScreen';
import { AccountQueueScreen } from '@/screens/moderation/AccountQueueScreen';
import { ReportQueueScreen } from '@/screens/moderation/ReportQueueScreen';
import { ProfileScreen } from '@/screens/profiles/ProfileScreen';
import { ImportScreen } from '@/screens/programs/ImportScreen';
import { RosterScreen } from '@/screens/programs/RosterScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { HomeScreen } from '@/screens/tracker/HomeScreen';
import { TrackerScreen } from '@/screens/tracker/TrackerScreen';
import { tabBarOptions } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

/** The default of 49 clips the labels, because Poppins has a tall line box. */
const TAB_BAR_HEIGHT = 60;
const MAX_BADGE_COUNT = 99;

function getTabOptions(icon: IconName, badgeCount = 0) {
  return ({ route }: { route: { name: string } }): BottomTabNavigationOptions => ({
    tabBarIcon: ({ color }) => <Ionicons name={icon} size={24} color={color} aria-hidden />,
    tabBarBadge: badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount || undefined,
    tabBarAccessibilityLabel: badgeCount > 0 ? `${route.name}, ${badgeCount} new` : route.name,
    tabBarButtonTestID: `tab-${route.name}`,
  });
}

function TabsWithSettings({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        ...tabBarOptions,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 3 },
      }}
      screenListeners={{ tabPress: () => playSelectionHaptic() }}
    >
      {children}
      <Tab.Screen name="Settings" component={SettingsScreen} options={getTabOptions('settings')} />
    </Tab.Navigator>
  );
}

function FamilyTabs() {
  const unreadCount = useUnreadCount();
  return (
    <TabsWithSettings>
      <Tab.Screen name="Home" component={HomeScreen} options={getTabOptions('home')} />
      <Tab.Screen name="Profile" component={ProfileScreen} options={getTabOptions('person')} />
      <Tab.Screen
        name="Tracker"
        component={TrackerScreen}
        options={getTabOptions('checkmark-circle')}
      />
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={getTabOptions('chatbubbles', unreadCount)}
      />
    </TabsWithSettings>
  );
}

function RecruiterTabs() {
  const unreadCount = useUnreadCount();
  const updateCount = useFollowUpdateCount();
  return (
    <TabsWithSettings>
      <Tab.Screen name="Discover" component={DiscoverScreen} options={getTabOptions('search')} />
      <Tab.Screen
        name="Saved"
        component={SavedScreen}
        options={getTabOptions('bookmark', updateCount)}
      />
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={getTabOptions('chatbubbles', unreadCount)}
      />
    </TabsWithSettings>
  );
}

function LeaderTabs() {
  return (
    <TabsWithSettings>
      <Tab.Screen name="Roster" component={RosterScreen} options={getTabOptions('people')} />
      <Tab.Screen name="Import" component={ImportScreen} options={getTabOptions('cloud-upload')} />
    </TabsWithSettings>
  );
}

function AdminTabs() {
  const { accountCount, reportCount } = useAdminQueueCounts();
  return (
    <TabsWithSettings>
      <Tab.Screen
        name="Accounts"
        component={AccountQueueScreen}
        options={getTabOptions('shield-checkmark', accountCount)}
      />
      <Tab.Screen
        name="Reports"
        component={ReportQueueScreen}
        options={getTabOptions('flag', reportCount)}
      />
    </TabsWithSettings>
  );
}

export const tabsByRole: Record<Role, ComponentType> = {
  student: FamilyTabs,
  parent: FamilyTabs,
  recruiter: RecruiterTabs,
  leader: LeaderTabs,
  admin: AdminTabs,
};
