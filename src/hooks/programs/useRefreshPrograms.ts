import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Matches the key of every generated query whose route has the `programs` tag. */
export const PROGRAMS_QUERY_KEY = [{ tags: ['programs'] }];

export function useRefreshPrograms(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: PROGRAMS_QUERY_KEY }),
    [queryClient],
  );
}
