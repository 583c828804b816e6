import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { getUserStorageKey } from '@/services/userStorage';

import { usePushPermission } from './usePushPermission';

/** Decides whether to offer notifications. Each user is offered them once on a device. */
export function useReminderPrompt() {
  const { id: userId, notificationSettings } = useCurrentUser();
  const { hasPermission, requestPermission } = usePushPermission();
  const storageKey = getUserStorageKey(userId, 'hasAnsweredReminderPrompt');
  const [hasAnswered, setHasAnswered] = useState(true);

  useEffect(() => {
    void AsyncStorage.getItem(storageKey).then((value) => setHasAnswered(value !== null));
  }, [storageKey]);

  async function dismiss(): Promise<void> {
    setHasAnswered(true);
    await AsyncStorage.setItem(storageKey, 'true');
  }

  async function accept(): Promise<boolean> {
    const isGranted = await requestPermission();
    await dismiss();
    return isGranted;
  }

  const isVisible =
    notificationSettings.remindersEnabled && hasPermission === false && !hasAnswered;
  return { isVisible, accept, dismiss };
}
