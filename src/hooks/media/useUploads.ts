import { useEffect, useMemo, useSyncExternalStore } from 'react';

import type { MediaResponse } from '@/api/generated';
import { useUploadQueue } from '@/contexts/UploadQueueContext';
import type { Upload } from '@/services/media/uploadQueue';

/** Returns the uploads of `profileId` that are still on the phone. */
export function useUploads(profileId: string, serverItems: MediaResponse[]): Upload[] {
  const queue = useUploadQueue();
  const allUploads = useSyncExternalStore(queue.subscribe, queue.getUploads);

  // The system can finish a transfer after the app has quit, and a response can be lost.
  useEffect(() => {
    for (const upload of allUploads) {
      const isOnServer = serverItems.some(
        ({ id, status }) => id === upload.id && status !== 'failed',
      );
      if (upload.status === 'failed' && isOnServer) void queue.removeUpload(upload.id);
    }
  }, [allUploads, queue, serverItems]);

  return useMemo(
    () => allUploads.filter((upload) => upload.profileId === profileId),
    [allUploads, profileId],
  );
}
