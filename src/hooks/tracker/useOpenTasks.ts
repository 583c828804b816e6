import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that shows the Tracker tab's Tasks segment, whichever one was open. */
export function useOpenTasks(): () => void {
  const navigation = useNavigation();

  return useCallback(
    () =>
      navigation.navigate(
        'Tabs',
        { screen: 'Tracker', params: { segment: 'tasks' } },
        { pop: true },
      ),
    [navigation],
  );
}
