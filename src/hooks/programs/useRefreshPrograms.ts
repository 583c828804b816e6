import { partialMatchKey, useQueryClient, type Query } from '@tanstack/react-query';
import { useCallback } from 'react';

// The generated keys of infinite queries carry no tags, so they are listed by id.
const PARTIAL_KEYS = [
  [{ tags: ['programs'] }],
  [{ _id: 'listRosterStudents' }],
  [{ _id: 'listRosterInvitations' }],
];

function isProgramsQuery({ queryKey }: Query): boolean {
  return PARTIAL_KEYS.some((partialKey) => partialMatchKey(queryKey, partialKey));
}

export function useRefreshPrograms(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ predicate: isProgramsQuery }),
    [queryClient],
  );
}
