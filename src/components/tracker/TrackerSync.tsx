import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useToast } from '@/components/ui';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useTaskQueue } from '@/contexts/TaskQueueContext';
import { useDigestDelivery } from '@/hooks/tracker/useDigestDelivery';

/** The tracker's background work: digests, taps on them, and refused checkmarks. */
export function TrackerSync() {
  const navigation = useNavigation();
  const { pushGateway } = useAdapters();
  const queue = useTaskQueue();
  const toast = useToast();

  useDigestDelivery();

  useEffect(
    () =>
      pushGateway.addPressListener(() =>
        navigation.navigate('Tabs', { screen: 'Tracker' }, { pop: true }),
      ),
    [navigation, pushGateway],
  );

  useEffect(
    () =>
      queue.subscribeToRejections(() =>
        toast.showError('A checkmark wasn’t saved. That task was removed, or you can’t edit it.'),
      ),
    [queue, toast],
  );

  return null;
}
