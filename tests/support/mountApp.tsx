import AsyncStorage from '@react-native-async-storage/async-storage';
import { CommonActions } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AxiosError, type AxiosAdapter } from 'axios';

import type { Adapters } from '@/adapters';
import type { Credentials } from '@/adapters/tokenStore';
import { httpClient, setAccessToken, setApiUrl } from '@/api/client';
import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import type { RootParamList } from '@/navigation/types';
import { getUserStorageKey } from '@/services/userStorage';

import { createTestAdapters, type TestAdapters } from './adapters';
import { emitUrl } from './mocks/linking';
import { setNetworkConnected } from './mocks/netInfo';

interface MountOptions {
  apiUrl: string;
  transport: AxiosAdapter;
  credentials: Credentials | null;
  adapters?: Partial<Adapters>;
}

export interface TestApp {
  adapters: TestAdapters;
  navigate<Name extends keyof RootParamList>(name: Name, params?: RootParamList[Name]): void;
  openLink(url: string): void;
  /** Connects or disconnects the device. */
  setOnline(isOnline: boolean): void;
  /** Fails every request while the device keeps its network. */
  setServerReachable(isReachable: boolean): void;
  /** Waits until the offline cache on the device contains `text`. */
  waitUntilCached(text: string): Promise<void>;
  /** Simulates a cold start: storage and adapters stay, and all React state is lost. */
  restart(): Promise<void>;
}

/** Renders the whole app and resolves when its navigator is ready. */
export async function mountApp(options: MountOptions): Promise<TestApp> {
  const adapters = createTestAdapters(options.credentials);
  Object.assign(adapters, options.adapters);
  let isServerReachable = true;

  setApiUrl(options.apiUrl);
  httpClient.defaults.adapter = async (config) => {
    if (!isServerReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return options.transport(config);
  };

  async function startApp() {
    setAccessToken(null);
    render(<App adapters={adapters} />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  }

  await startApp();

  return {
    adapters,
    navigate: (name, params) =>
      act(() => navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true }))),
    openLink: (url) => act(() => emitUrl(url)),
    setOnline(isOnline) {
      isServerReachable = isOnline;
      act(() => setNetworkConnected(isOnline));
    },
    setServerReachable(isReachable) {
      isServerReachable = isReachable;
    },
    async waitUntilCached(text) {
      await waitFor(async () => {
        const credentials = await adapters.tokenStore.load();
        const key = getUserStorageKey(credentials?.userId ?? '', 'queries');
        expect(await AsyncStorage.getItem(key)).toContain(text);
      });
    },
    async restart() {
      screen.unmount();
      await startApp();
    },
  };
}
