import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, type PropsWithChildren } from 'react';

import { trackUploadedItem } from '@/services/media/mediaCache';
import { UploadQueue } from '@/services/media/uploadQueue';
import { registerSignOutHandler } from '@/services/signOutHandlers';
import { getUserStorageKey } from '@/services/userStorage';
import { useRequiredContext } from '@/utils/useRequiredContext';

import { useAdapters } from './AdaptersContext';
import { useCurrentUser } from './CurrentUserContext';

const UploadQueueContext = createContext<UploadQueue | null>(null);

/** Runs the signed-in user's upload queue above the navigator, so it outlives every screen. */
export function UploadQueueProvider({ children }: PropsWithChildren) {
  const { id: userId } = useCurrentUser();
  const { uploader } = useAdapters();
  const queryClient = useQueryClient();

  const queue = useMemo(
    () =>
      new UploadQueue({
        storageKey: getUserStorageKey(userId, 'uploadQueue'),
        uploader,
        onUploaded: (item) => trackUploadedItem(queryClient, item),
      }),
    [queryClient, uploader, userId],
  );

  useEffect(() => {
    void queue.start();
    return () => queue.stop();
  }, [queue]);

  useEffect(
    () =>
      registerSignOutHandler({
        countUnsyncedChanges: () => queue.getUploads().length,
        clearUserData: () => queue.removeAllUploads(),
      }),
    [queue],
  );

  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}

export function useUploadQueue(): UploadQueue {
  return useRequiredContext(UploadQueueContext, 'UploadQueueProvider');
}
