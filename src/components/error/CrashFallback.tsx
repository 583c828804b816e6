import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui';

export function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  // A crash during start-up would otherwise leave the splash screen on top.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <View className="flex-1 justify-center bg-background px-gutter">
      <EmptyState
        icon="construct"
        iconColor="warning"
        title="Marquee hit a snag"
        message="Everything you saved is safe. Restart to pick up where you left off."
        actionLabel="Restart Marquee"
        onAction={() => resetErrorBoundary()}
      />
    </View>
  );
}
