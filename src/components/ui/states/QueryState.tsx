import type { ReactNode } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';

import { ErrorState, OfflineState } from './EmptyState';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton: ReactNode;
  offlineMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, cached or fresh; without data, the reason that there is none. */
export function QueryState<Data>({
  query,
  skeleton,
  offlineMessage,
  children,
}: QueryStateProps<Data>): ReactNode {
  const isOnline = useIsOnline();

  if (query.data !== undefined) return children(query.data);
  if (!isOnline) return <OfflineState message={offlineMessage} />;
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
