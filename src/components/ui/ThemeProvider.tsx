import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { PaperProvider } from 'react-native-paper';

import { fontAssets, paperTheme } from '@/theme';

/** Renders `children` once the fonts have loaded, or with system fonts if loading fails. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  return (
    <PaperProvider theme={paperTheme}>
      <StatusBar style="light" />
      {(areFontsLoaded || fontError) && children}
    </PaperProvider>
  );
}
