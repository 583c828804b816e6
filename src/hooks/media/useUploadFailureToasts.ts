import { useEffect } from 'react';

import { useToast } from '@/components/ui';
import { useUploadQueue } from '@/contexts/UploadQueueContext';

/** An upload continues behind other screens, where its row cannot show that it failed. */
export function useUploadFailureToasts(): void {
  const queue = useUploadQueue();
  const toast = useToast();

  useEffect(
    () =>
      queue.subscribeToFailures(({ title }) =>
        toast.showError(`“${title}” didn’t upload. You can retry it in Media.`),
      ),
    [queue, toast],
  );
}
