import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as BackgroundTask from 'expo-background-task';
import { randomUUID } from 'expo-crypto';
import * as TaskManager from 'expo-task-manager';

import type { PushGateway } from '@/adapters/pushGateway';

const TOKEN_STORAGE_KEY = 'marquee.pushToken';
const BACKGROUND_TASK_NAME = 'fetch-digest';
const BACKGROUND_INTERVAL_MINUTES = 180;
const CHANNEL_ID = 'reminders';
// One id, so that a new digest replaces an unread one.
const NOTIFICATION_ID = 'weekly-digest';

const pressListeners = new Set<() => void>();
// A tap can arrive before any screen is mounted to listen for it.
let hasUnhandledPress = false;

function reportPress(): void {
  hasUnhandledPress = pressListeners.size === 0;
  pressListeners.forEach((listener) => listener());
}

async function handleEvent({ type }: Event): Promise<void> {
  if (type === EventType.PRESS) reportPress();
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function getDeviceToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
  return token;
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);
// Android reports the tap that launches the app here, and iOS as a foreground event.
void notifee.getInitialNotification().then((initialNotification) => {
  if (initialNotification) reportPress();
});

export const pushGateway: PushGateway = {
  hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () => isAuthorized(await notifee.requestPermission()),

  async register() {
    await notifee.createChannel({ id: CHANNEL_ID, name: 'Weekly reminders' });
    await BackgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, {
      minimumInterval: BACKGROUND_INTERVAL_MINUTES,
    });
    return getDeviceToken();
  },

  async schedule({ title, body }) {
    await notifee.displayNotification({
      id: NOTIFICATION_ID,
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'notification_icon',
        pressAction: { id: 'default' },
      },
    });
  },

  addPressListener(listener) {
    pressListeners.add(listener);
    if (hasUnhandledPress) reportPress();
    return () => pressListeners.delete(listener);
  },

  setBackgroundHandler(handler) {
    TaskManager.defineTask(BACKGROUND_TASK_NAME, () =>
      handler().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },
};
