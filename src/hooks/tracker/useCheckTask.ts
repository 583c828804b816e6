import { useCallback } from 'react';

import type { TaskStatus } from '@/api/generated';
import { useToast } from '@/components/ui';

import { useSetTaskStatus } from './useSetTaskStatus';

export type CheckTask = (taskId: string, isChecked: boolean) => void;

/** Returns a stable checkbox handler that offers Undo after a task is checked. */
export function useCheckTask(profileId: string): CheckTask {
  const setTaskStatus = useSetTaskStatus(profileId);
  const toast = useToast();

  return useCallback(
    (taskId, isChecked) => {
      function saveStatus(status: TaskStatus) {
        setTaskStatus(taskId, status).catch(() =>
          toast.showError('Your phone couldn’t store that. Keep Marquee open until it syncs.'),
        );
      }

      saveStatus(isChecked ? 'done' : 'todo');
      if (isChecked) {
        toast.showSuccess('Nice, that’s done.', {
          label: 'Undo',
          onPress: () => saveStatus('todo'),
        });
      }
    },
    [setTaskStatus, toast],
  );
}
