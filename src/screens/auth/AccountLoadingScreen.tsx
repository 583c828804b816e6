import type { UseQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';

import { Button, Logo, QueryState, Screen, Spinner } from '@/components/ui';
import { useSignOut } from '@/hooks/auth/useSignOut';

/** Shown while a stored token has no cached account to go with it. */
export function AccountLoadingScreen({ query }: { query: UseQueryResult<unknown, unknown> }) {
  const signOut = useSignOut();

  return (
    <Screen header="none" hasOfflineBanner={false}>
      <QueryState
        query={query}
        offlineMessage="Connect once to load your account on this phone."
        skeleton={
          <View className="flex-1 items-center justify-center gap-6">
            <Logo />
            <Spinner label="Loading your account" />
          </View>
        }
      >
        {() => null}
      </QueryState>
      {(query.isError || query.isPaused) && (
        <Button label="Sign out" variant="text" onPress={signOut} />
      )}
    </Screen>
  );
}
