import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns the AsyncStorage key of `name` for one user. Signing out deletes every such key. */
export function getUserStorageKey(userId: string, name: string): string {
  return `marquee:${userId}:${name}`;
}

export async function clearUserStorage(userId: string): Promise<void> {
  const prefix = getUserStorageKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}
