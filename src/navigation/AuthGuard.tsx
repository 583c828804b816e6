import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { CurrentUserContext } from '@/contexts/CurrentUserContext';
import { SelectedStudentProvider } from '@/contexts/SelectedStudentContext';
import { useSession } from '@/contexts/SessionContext';
import { useCurrentUserQuery } from '@/hooks/accounts/useCurrentUserQuery';
import { AccountLoadingScreen } from '@/screens/auth/AccountLoadingScreen';

import { RootNavigator } from './RootNavigator';

function SignedInApp() {
  const query = useCurrentUserQuery();
  const user = query.data;
  if (!user) return <AccountLoadingScreen query={query} />;

  return (
    <CurrentUserContext value={user}>
      <SelectedStudentProvider>
        {/* Each setup step starts a new history, so Back never returns to a finished step. */}
        <RootNavigator key={user.setupStep} user={user} />
      </SelectedStudentProvider>
    </CurrentUserContext>
  );
}

export function AuthGuard() {
  const { userId } = useSession();

  useEffect(() => SplashScreen.hide(), []);

  return userId ? <SignedInApp /> : <RootNavigator user={null} />;
}
