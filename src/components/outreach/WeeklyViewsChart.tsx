import { View } from 'react-native';

import type { WeeklyViews } from '@/api/generated';
import { LegendEntry, Text } from '@/components/ui';
import { colors } from '@/theme';
import { formatShortDate } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';

const MAX_BAR_HEIGHT = 64;
const EMPTY_BAR_HEIGHT = 4;

const SERIES = [
  { key: 'shareLinkOpenCount', label: 'Link opens', color: 'success' },
  { key: 'recruiterViewCount', label: 'Recruiter views', color: 'accentStroke' },
] as const;

export function countViews(week: WeeklyViews): number {
  return week.recruiterViewCount + week.shareLinkOpenCount;
}

function WeekBar({ week, heightPerView }: { week: WeeklyViews; heightPerView: number }) {
  const viewCount = countViews(week);
  const label = `Week of ${formatShortDate(week.weekStart)}: ${formatCount(week.recruiterViewCount, 'recruiter view')}, ${formatCount(week.shareLinkOpenCount, 'link open')}`;

  return (
    <View accessible role="img" aria-label={label} className="flex-1 gap-1">
      <Text variant="caption" color="textMuted" align="center" numberOfLines={1}>
        {viewCount > 0 && viewCount}
      </Text>
      <View
        className="overflow-hidden rounded-md bg-surface"
        style={{ minHeight: EMPTY_BAR_HEIGHT }}
      >
        {SERIES.map(({ key, color }) => (
          <View
            key={key}
            style={{ height: week[key] * heightPerView, backgroundColor: colors[color] }}
          />
        ))}
      </View>
    </View>
  );
}

export function WeeklyViewsChart({ weeks }: { weeks: WeeklyViews[] }) {
  const heightPerView = MAX_BAR_HEIGHT / Math.max(1, ...weeks.map(countViews));

  return (
    <View className="gap-2">
      <View className="flex-row items-end gap-2">
        {weeks.map((week) => (
          <WeekBar key={week.weekStart} week={week} heightPerView={heightPerView} />
        ))}
      </View>
      <View className="flex-row justify-between">
        <Text variant="caption" color="textMuted">
          {formatShortDate(weeks[0].weekStart)}
        </Text>
        <Text variant="caption" color="textMuted">
          This week
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {SERIES.map(({ key, label, color }) => (
          <LegendEntry
            key={key}
            color={color}
            label={`${label}: ${weeks.reduce((total, week) => total + week[key], 0)}`}
          />
        ))}
      </View>
    </View>
  );
}
