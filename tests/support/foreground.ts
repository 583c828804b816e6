import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

const BACKGROUND_DURATION_MS = 60_000;

/** Simulates a stay in another app that is long enough for every fresh query to become stale. */
export async function returnToForeground(): Promise<void> {
  act(() => focusManager.setFocused(false));
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + BACKGROUND_DURATION_MS);
  await act(async () => focusManager.setFocused(true));
  now.mockRestore();
}
