import { Skeleton, SkeletonCard, SkeletonGroup } from '@/components/ui';

export function ThreadSkeleton() {
  return (
    <SkeletonGroup className="px-gutter">
      <SkeletonCard />
      <Skeleton className="h-14 w-3/5 self-end rounded-poster" />
      <Skeleton className="h-14 w-2/3 rounded-poster" />
      <Skeleton className="h-11 w-1/2 self-end rounded-poster" />
    </SkeletonGroup>
  );
}
