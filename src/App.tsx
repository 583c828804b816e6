import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from '@/adapters';
import { CrashFallback } from '@/components/error/CrashFallback';
import { ConfirmProvider, ThemeProvider, ToastProvider } from '@/components/ui';
import { AdaptersContext } from '@/contexts/AdaptersContext';
import { PendingLinkProvider } from '@/contexts/PendingLinkContext';
import { SessionProvider } from '@/contexts/SessionContext';
import { AuthGuard } from '@/navigation/AuthGuard';
import { monitorAppFocus, monitorConnectivity } from '@/services/connectivity';
import { colors } from '@/theme';

export function App({ adapters }: { adapters: Adapters }) {
  useEffect(() => monitorConnectivity(), []);
  useEffect(() => monitorAppFocus(), []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <ThemeProvider>
              <ErrorBoundary FallbackComponent={CrashFallback}>
                <ToastProvider>
                  <ConfirmProvider>
                    <PendingLinkProvider>
                      <SessionProvider>
                        <AuthGuard />
                      </SessionProvider>
                    </PendingLinkProvider>
                  </ConfirmProvider>
                </ToastProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
