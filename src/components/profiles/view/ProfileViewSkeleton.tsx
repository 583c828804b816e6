import { View } from 'react-native';

import { Skeleton, SkeletonCard, SkeletonGroup } from '@/components/ui';

/** `isEmbedded` has the meaning that it has for ProfileView. */
export function ProfileViewSkeleton({ isEmbedded = false }: { isEmbedded?: boolean }) {
  return (
    <SkeletonGroup>
      <Skeleton className={isEmbedded ? 'h-48 rounded-card' : 'h-60 rounded-none'} />
      <View className={`gap-card ${isEmbedded ? '' : 'px-gutter'}`}>
        <View className="flex-row items-center gap-3">
          <Skeleton className="h-[68px] w-[68px] rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-6 w-2/3" />
            <Skeleton className="h-4 w-1/2" />
          </View>
        </View>
        <View className="flex-row justify-around">
          <Skeleton className="h-12 w-16" />
          <Skeleton className="h-12 w-16" />
          <Skeleton className="h-12 w-16" />
        </View>
        <SkeletonCard />
      </View>
    </SkeletonGroup>
  );
}
