import '../global.css';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import type { Adapters } from '@/adapters';
import { setApiUrl } from '@/api/client';
import { App } from '@/App';
import { registerDigestFetch } from '@/services/tracker/digests';

export function registerApp(adapters: Adapters, apiUrl: string): void {
  setApiUrl(apiUrl);
  registerDigestFetch(adapters);
  // AuthGuard hides the splash screen once the fonts and the stored session have loaded.
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App adapters={adapters} />);
}
