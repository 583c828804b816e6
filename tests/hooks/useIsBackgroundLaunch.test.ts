import { act, renderHook } from '@testing-library/react-native';
import { AppState, Platform, type AppStateStatus } from 'react-native';

import { useIsBackgroundLaunch } from '@/hooks/useIsBackgroundLaunch';

function launchIn(status: AppStateStatus) {
  AppState.currentState = status;
  return renderHook(useIsBackgroundLaunch).result;
}

function changeAppState(status: AppStateStatus) {
  AppState.currentState = status;
  act(() => jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status));
}

it('is true after a background launch on iOS only', () => {
  expect(launchIn('background').current).toBe(Platform.OS === 'ios');
});

it('is false once the user opens the app', () => {
  const result = launchIn('background');

  changeAppState('active');

  expect(result.current).toBe(false);
});

it('stays false when the user leaves the app', () => {
  const result = launchIn('inactive');

  changeAppState('background');

  expect(result.current).toBe(false);
});
