import { View } from 'react-native';

import { Card, Skeleton } from '@/components/ui';

export function TaskCardSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Card>
      <Skeleton className="h-5 w-24" />
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-2">
          <Skeleton className="h-[26px] w-[26px] rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-4/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </Card>
  );
}
