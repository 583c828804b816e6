import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { removeRosterStudent, updateRosterStudent, type ExportRosterData } from '@/api/generated';
import {
  getRosterStudentOptions,
  getRosterSummaryOptions,
  listRosterStudentsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { cursorPagingOptions } from '@/api/queryOptions';
import { useLiveEvent } from '@/hooks/messaging/useLiveEvent';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';

import { useRefreshPrograms } from './useRefreshPrograms';

export type RosterQuery = NonNullable<ExportRosterData['query']>;

export function useRosterSummary() {
  return useQuery(getRosterSummaryOptions());
}

export function useRosterStudents(query: RosterQuery) {
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    ...listRosterStudentsInfiniteOptions({ query }),
    ...cursorPagingOptions,
    // Offline, the previous rows would stay under filters that they do not match.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}

/** A tab stays mounted, so it needs its own triggers to notice what students have done. */
export function useRosterSync(): void {
  const refreshPrograms = useRefreshPrograms();
  useLiveEvent('profile_hidden', () => void refreshPrograms());
  useRefetchOnFocus(refreshPrograms);
}

export function useRosterStudent(profileId: string) {
  return useQuery(getRosterStudentOptions({ path: { profile_id: profileId } }));
}

export function useSetTeam(profileId: string) {
  return useMutation({
    mutationFn: (team: string | null) =>
      updateRosterStudent({ path: { profile_id: profileId }, body: { team } }),
    onSuccess: useRefreshPrograms(),
  });
}

/** `onRemoved` runs before the refetch, in which the student's own query is a 404. */
export function useRemoveStudent(profileId: string, { onRemoved }: { onRemoved: () => void }) {
  const refreshPrograms = useRefreshPrograms();
  return useMutation({
    mutationFn: () => removeRosterStudent({ path: { profile_id: profileId } }),
    onSuccess() {
      onRemoved();
      void refreshPrograms();
    },
  });
}
