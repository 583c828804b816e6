import type { ReactNode } from 'react';

import { QueryState, Screen, Skeleton, SkeletonGroup } from '@/components/ui';

interface PendingScreenProps {
  title: string;
  query: { error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  offlineMessage?: string;
}

/** The loading, error or offline state of a screen whose `query` has no data yet. */
export function PendingScreen({
  title,
  query,
  skeleton = <FormSkeleton />,
  offlineMessage,
}: PendingScreenProps) {
  return (
    <Screen header="back" title={title} hasOfflineBanner={false}>
      <QueryState
        query={{ data: undefined, error: query.error, refetch: query.refetch }}
        skeleton={skeleton}
        offlineMessage={offlineMessage}
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}

function FormSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton className="h-28 rounded-card" />
      <Skeleton className="h-16 rounded-input" />
      <Skeleton className="h-16 rounded-input" />
      <Skeleton className="h-16 rounded-input" />
    </SkeletonGroup>
  );
}
