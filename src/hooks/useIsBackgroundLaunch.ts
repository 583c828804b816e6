import { useState, useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * True from a launch for a background fetch until the user opens the app. iOS mounts the root
 * component for such a launch, whereas Android runs the task without it.
 */
export function useIsBackgroundLaunch(): boolean {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const [isBackgroundLaunch, setIsBackgroundLaunch] = useState(Platform.OS === 'ios');
  if (isBackgroundLaunch && appState !== 'background') setIsBackgroundLaunch(false);
  return isBackgroundLaunch;
}
