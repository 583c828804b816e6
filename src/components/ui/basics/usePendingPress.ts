import { useRef, useState } from 'react';

export type PressHandler = () => unknown;

/** Tracks a promise returned by `onPress`, and ignores presses until it settles. */
export function usePendingPress(onPress: PressHandler) {
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second press that arrives before the next render.
  const isPendingRef = useRef(false);

  function updatePending(value: boolean) {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress() {
    if (isPendingRef.current) return;
    const result = onPress();
    if (result instanceof Promise) {
      updatePending(true);
      // The caller presents a rejection (mutation or form state); this only ends the progress.
      const finish = () => updatePending(false);
      result.then(finish, finish);
    }
  }

  return { isPending, handlePress };
}
