import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { httpClient } from '@/api/client';
import { isNetworkError } from '@/api/errors';
import { getHealth } from '@/api/generated';

export const PROBE_INTERVAL_MS = 5_000;
const PROBE_TIMEOUT_MS = 5_000;

/**
 * Drives TanStack Query's online state. The app is online while the device has a network and the
 * API answers. A request that fails without an answer starts a health probe, which repeats until
 * the API is back.
 */
export function monitorConnectivity(): () => void {
  let hasNetwork = true;
  let isServerReachable = true;
  let isProbing = false;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  const abortController = new AbortController();

  function publishState() {
    onlineManager.setOnline(hasNetwork && isServerReachable);
  }

  async function probeServer() {
    if (isProbing || !hasNetwork) return;
    clearTimeout(probeTimer);
    isProbing = true;
    const { signal } = abortController;
    const result = await getHealth({ timeout: PROBE_TIMEOUT_MS, signal, throwOnError: false });
    isProbing = false;
    if (signal.aborted) return;

    isServerReachable = !isNetworkError(result);
    publishState();
    if (!isServerReachable) probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
  }

  const interceptorId = httpClient.interceptors.response.use(undefined, (error: unknown) => {
    if (isNetworkError(error)) void probeServer();
    throw error;
  });

  const unsubscribeFromNetwork = NetInfo.addEventListener((state) => {
    hasNetwork = state.isConnected !== false;
    publishState();
    if (!isServerReachable) void probeServer();
  });

  return () => {
    abortController.abort();
    clearTimeout(probeTimer);
    httpClient.interceptors.response.eject(interceptorId);
    unsubscribeFromNetwork();
  };
}

/** Refetches stale queries when the app returns to the foreground, and pauses polling behind it. */
export function monitorAppFocus(): () => void {
  const subscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
  });
  return () => subscription.remove();
}
