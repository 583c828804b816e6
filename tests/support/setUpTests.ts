import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests as setUpReanimated } from 'react-native-reanimated';

import { setNetworkConnected } from './mocks/netInfo';

setUpReanimated();
configure({ asyncUtilTimeout: 15_000 });

// Cache eviction timers run for minutes and would keep the Jest process alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  // Responses and storage reads arrive outside any `act` scope, as they do on a phone, so tests
  // wait for their effect with `findBy` queries.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  jest.clearAllMocks();
  setNetworkConnected(true);
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
