import { useEffect } from 'react';

import { useToast } from '@/components/ui';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useTaskQueue } from '@/contexts/TaskQueueContext';
import { useDigestDelivery } from '@/hooks/tracker/useDigestDelivery';
import { useOpenTasks } from '@/hooks/tracker/useOpenTasks';

/** The tracker's background work: digests, taps on them, and refused checkmarks. */
export function TrackerSync() {
  const openTasks = useOpenTasks();
  const { pushGateway } = useAdapters();
  const queue = useTaskQueue();
  const toast = useToast();

  useDigestDelivery();

  useEffect(() => pushGateway.addPressListener(openTasks), [openTasks, pushGateway]);

  useEffect(
    () =>
      queue.subscribeToRejections(() =>
        toast.showError('A checkmark wasn’t saved. That task was removed, or you can’t edit it.'),
      ),
    [queue, toast],
  );

  return null;
}
