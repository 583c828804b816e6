import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useCatalog } from '@/hooks/profiles/useCatalog';
import { useIsOnline } from '@/hooks/useIsOnline';
import { prefetchStudent, removeUnlinkedStudents } from '@/services/families/studentQueries';

/** Keeps an offline copy of each linked student, opened or not, and of no one else. */
export function useOfflineStudents(): void {
  const queryClient = useQueryClient();
  const { students } = useCurrentUser();
  const isOnline = useIsOnline();
  // The section screens cannot open without it.
  useCatalog();

  useEffect(() => {
    const profileIds = students.map(({ profileId }) => profileId);
    removeUnlinkedStudents(queryClient, profileIds);
    if (!isOnline) return;

    function prefetchStudents() {
      profileIds.forEach((profileId) => void prefetchStudent(queryClient, profileId));
    }

    prefetchStudents();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) prefetchStudents();
    });
  }, [isOnline, queryClient, students]);
}
