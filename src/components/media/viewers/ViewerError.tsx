import { EmptyState } from '@/components/ui';

export function ViewerError({ onRetry }: { onRetry: () => unknown }) {
  return (
    <EmptyState
      icon="alert-circle"
      iconColor="danger"
      title="That didn’t open"
      message="Check your connection and try again."
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}
