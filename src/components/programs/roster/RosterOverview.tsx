import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Readiness, RosterSummary } from '@/api/generated';
import { Banner, KpiRow, ProgressRing, Skeleton, SkeletonGroup } from '@/components/ui';
import { formatCount, formatNumber } from '@/utils/numbers';

import { ReadinessCard } from './ReadinessCard';

interface RosterOverviewProps {
  summary: RosterSummary;
  selectedReadiness: Readiness | undefined;
  onSelectReadiness: (readiness: Readiness | undefined) => void;
}

export function RosterOverview({
  summary,
  selectedReadiness,
  onSelectReadiness,
}: RosterOverviewProps) {
  const navigation = useNavigation();
  const { joinedCount, sentCount, bouncedCount, averageCompleteness } = summary;

  return (
    <View className="gap-card">
      <KpiRow
        items={[
          { value: formatNumber(joinedCount), label: 'Joined' },
          { value: formatNumber(sentCount), label: 'Invited' },
        ]}
      >
        <ProgressRing
          percent={averageCompleteness ?? 0}
          valueText={averageCompleteness === null ? '–' : undefined}
          label="Average profile completeness"
          caption="Avg"
        />
      </KpiRow>
      {averageCompleteness !== null && (
        <ReadinessCard
          summary={summary}
          selectedReadiness={selectedReadiness}
          onSelect={onSelectReadiness}
        />
      )}
      {bouncedCount > 0 && (
        <Banner
          tone="warning"
          icon="mail-unread"
          message={`${formatCount(bouncedCount, 'invite')} didn’t arrive.`}
          actionLabel="Review"
          onAction={() => navigation.navigate('RosterInvitations', { status: 'bounced' })}
        />
      )}
    </View>
  );
}

export function RosterOverviewSkeleton() {
  return (
    <SkeletonGroup>
      <View className="flex-row items-center justify-around">
        <Skeleton className="h-12 w-16 rounded-input" />
        <Skeleton className="h-12 w-16 rounded-input" />
        <Skeleton className="h-[74px] w-[74px] rounded-full" />
      </View>
      <Skeleton className="h-28 rounded-card" />
    </SkeletonGroup>
  );
}
