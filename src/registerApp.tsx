import '../global.css';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import type { Adapters } from '@/adapters';
import { setApiUrl } from '@/api/client';
import { App } from '@/App';
import { useIsBackgroundLaunch } from '@/hooks/useIsBackgroundLaunch';
import { registerDigestFetch } from '@/services/tracker/digests';

function Root({ adapters }: { adapters: Adapters }) {
  // The screens' requests would make the server record an absent user as active.
  return useIsBackgroundLaunch() ? null : <App adapters={adapters} />;
}

export function registerApp(adapters: Adapters, apiUrl: string): void {
  setApiUrl(apiUrl);
  registerDigestFetch(adapters);
  // AuthGuard hides the splash screen once the fonts and the stored session have loaded.
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <Root adapters={adapters} />);
}
