import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useState, type ComponentType } from 'react';

import type { Me } from '@/api/generated';
import { SheetProvider } from '@/components/ui';
import { SignInCodeScreen } from '@/screens/auth/SignInCodeScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { AddStudentScreen } from '@/screens/families/AddStudentScreen';
import { ParentInviteStepScreen } from '@/screens/families/ParentInviteStepScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { RoleChoiceScreen } from '@/screens/onboarding/RoleChoiceScreen';
import { PrivacyScreen, TermsScreen } from '@/screens/settings/LegalScreens';
import { SupportScreen } from '@/screens/settings/SupportScreen';
import { navigationTheme } from '@/theme';

import { navigationRef } from './navigationRef';
import { PendingLinkHandler } from './PendingLinkHandler';
import { tabsByRole } from './RoleTabs';
import { featureRoutes } from './routes';
import { SignedInServices } from './SignedInServices';
import type { RootParamList } from './types';

const Stack = createNativeStackNavigator<RootParamList>();

/** Returns the screens that start the stack: sign-in, the next setup step, or the role's tabs. */
function renderEntryScreens(user: Me | null) {
  if (!user) {
    return (
      <>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      </>
    );
  }
  if (!user.role) {
    return (
      <>
        <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      </>
    );
  }
  switch (user.setupStep) {
    case 'parent_invite':
      return <Stack.Screen name="ParentInviteStep" component={ParentInviteStepScreen} />;
    case 'add_student':
      return <Stack.Screen name="AddStudentStep" component={AddStudentScreen} />;
    default:
      return <Stack.Screen name="Tabs" component={tabsByRole[user.role]} />;
  }
}

function renderFeatureScreens({ role, setupStep }: Me) {
  return Object.entries(featureRoutes)
    .filter(([, route]) => role === null || route.roles.includes(role))
    .filter(([, route]) => setupStep === null || route.setupSteps?.includes(setupStep))
    .map(([name, route]) => (
      // `Object.entries` loses the pairing of name and params that each route file checks.
      <Stack.Screen
        key={name}
        name={name as keyof RootParamList}
        component={route.component as ComponentType}
        options={route.options}
      />
    ));
}

export function RootNavigator({ user }: { user: Me | null }) {
  const [isReady, setIsReady] = useState(false);
  const Services = user?.setupStep === null ? SignedInServices : Fragment;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Services>
        <SheetProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {renderEntryScreens(user)}
            {user && renderFeatureScreens(user)}
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Terms" component={TermsScreen} />
            <Stack.Screen name="Support" component={SupportScreen} />
          </Stack.Navigator>
        </SheetProvider>
      </Services>
      {isReady && <PendingLinkHandler user={user} />}
    </NavigationContainer>
  );
}
