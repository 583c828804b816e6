import type { ComponentProps, ReactNode } from 'react';

import { getErrorMessage } from '@/api/errors';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Card } from '../layout/Card';
import { Banner } from './Banner';
import type { QueryState } from './QueryState';

type CardQueryStateProps<Data> = ComponentProps<typeof QueryState<Data>> & { title: string };

/** QueryState for one card among several: a failure takes no more space than the card would. */
export function CardQueryState<Data>({
  title,
  query,
  skeleton,
  offlineMessage = 'This will load as soon as you’re back online.',
  children,
}: CardQueryStateProps<Data>): ReactNode {
  const isOnline = useIsOnline();

  if (query.data !== undefined) return children(query.data);
  if (!isOnline) return <Card title={title} subtitle={offlineMessage} />;
  if (!query.error) return skeleton;
  return (
    <Card title={title}>
      <Banner
        tone="danger"
        message={getErrorMessage(query.error)}
        actionLabel="Retry"
        onAction={() => query.refetch()}
      />
    </Card>
  );
}
