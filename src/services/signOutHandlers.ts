export interface SignOutHandler {
  /** Returns the number of changes that exist only on this device. */
  countUnsyncedChanges?(): number;
  /** Stops the feature's work and deletes what it stored outside the user's AsyncStorage keys. */
  clearUserData?(): Promise<void> | void;
}

const handlers = new Set<SignOutHandler>();

/** Returns the function that removes `handler`, so the call fits in a `useEffect`. */
export function registerSignOutHandler(handler: SignOutHandler): () => void {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

export function countUnsyncedChanges(): number {
  return [...handlers].reduce((sum, handler) => sum + (handler.countUnsyncedChanges?.() ?? 0), 0);
}

/** One failing handler must not keep the user signed in, so this never rejects. */
export async function clearFeatureData(): Promise<void> {
  await Promise.allSettled([...handlers].map(async (handler) => handler.clearUserData?.()));
}
