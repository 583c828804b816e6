import type { Digest, PushGateway } from '@/adapters/pushGateway';

export interface FakePush extends PushGateway {
  readonly sentDigests: Digest[];
  permissionRequestCount: number;
  pressNotification(): void;
  runBackgroundFetch(): Promise<void>;
}

interface FakePushOptions {
  isGranted?: boolean;
  /** The user's answer to the system prompt. */
  willGrant?: boolean;
  isLaunchedByPress?: boolean;
}

/** A PushGateway that records each digest instead of showing it. */
export function createFakePush({
  isGranted = false,
  willGrant = true,
  isLaunchedByPress = false,
}: FakePushOptions = {}): FakePush {
  const pressListeners = new Set<() => void>();
  let backgroundHandler: (() => Promise<void>) | undefined;
  let hasPermission = isGranted;
  let hasUnhandledPress = isLaunchedByPress;

  const fakePush: FakePush = {
    sentDigests: [],
    permissionRequestCount: 0,
    hasPermission: async () => hasPermission,
    async requestPermission() {
      fakePush.permissionRequestCount += 1;
      hasPermission ||= willGrant;
      return hasPermission;
    },
    register: async () => 'fake-push-token',
    async schedule(digest) {
      fakePush.sentDigests.push(digest);
    },
    addPressListener(listener) {
      pressListeners.add(listener);
      if (hasUnhandledPress) listener();
      hasUnhandledPress = false;
      return () => pressListeners.delete(listener);
    },
    setBackgroundHandler(handler) {
      backgroundHandler = handler;
    },
    pressNotification: () => pressListeners.forEach((listener) => listener()),
    runBackgroundFetch: async () => backgroundHandler?.(),
  };
  return fakePush;
}

export function createFakeReminderAdapters(): { pushGateway: FakePush } {
  return { pushGateway: createFakePush() };
}
