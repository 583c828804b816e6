import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { resolveApiUrl } from '@/api/client';
import type { CardStat, ProfileCard } from '@/api/generated';
import {
  Card,
  Icon,
  Poster,
  PosterTag,
  Skeleton,
  SkeletonGroup,
  Text,
  type IconName,
} from '@/components/ui';
import type { ColorName } from '@/theme';
import { formatDuration, formatGpa } from '@/utils/numbers';
import { joinDetails } from '@/utils/text';

const MAX_STAT_COUNT = 3;
const MIN_STAT_WIDTH = 44;
const STAT_CHARACTER_WIDTH = 10;
/** A longer value is truncated, since it may not fit the card even on a line of its own. */
const MAX_STAT_CHARACTER_COUNT = 10;
const NARROW_SCREEN_WIDTH = 360;

function listCardStats({ gradYear, gpa, gpaScale, featuredStats }: ProfileCard): CardStat[] {
  const stats: CardStat[] = [];
  if (gradYear !== null) stats.push({ label: 'Class', value: String(gradYear) });
  if (gpa !== null) {
    stats.push({ label: gpaScale === 4 ? 'GPA' : `GPA / ${gpaScale}`, value: formatGpa(gpa) });
  }
  return [...stats, ...featuredStats].slice(0, MAX_STAT_COUNT);
}

function usePosterClassName(): string {
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  return `min-h-[108px] rounded-poster ${isNarrow ? 'w-[84px]' : 'w-[104px]'}`;
}

interface StudentCardProps extends PropsWithChildren {
  card: ProfileCard;
  onOpen: () => void;
  /** A button for the top right corner. */
  action: ReactNode;
  hasViewedMark?: boolean;
}

export function StudentCard({ card, onOpen, action, hasViewedMark, children }: StudentCardProps) {
  const { poster } = card;
  const stats = listCardStats(card);
  const role = card.positionOrFocus.at(0) ?? card.disciplineLabel;
  const isMarkedViewed = hasViewedMark && card.isViewed && !card.hasUpdate;
  const summary = joinDetails(
    card.displayName,
    card.hasUpdate && 'Updated',
    isMarkedViewed && 'Viewed',
    role,
    card.location,
    ...stats.map(({ label, value }) => `${label} ${value}`),
  );

  return (
    <Card isCompact isFeatured={card.hasUpdate}>
      <Pressable
        role="button"
        aria-label={summary}
        onPress={onOpen}
        className="flex-row gap-card active:opacity-70"
      >
        <Poster
          imageUrl={poster && resolveApiUrl(poster.url)}
          cacheKey={poster ? `poster:${poster.mediaId}` : undefined}
          icon={card.disciplineIcon}
          seed={card.id}
          className={usePosterClassName()}
        >
          {poster?.durationSec ? (
            <PosterTag
              label={formatDuration(poster.durationSec)}
              icon="play"
              className="absolute bottom-1.5 left-1.5"
            />
          ) : null}
        </Poster>
        <View className="flex-1 justify-center gap-1.5">
          <View>
            {card.hasUpdate && <CardMark label="Updated" icon="sparkles" color="warning" />}
            {isMarkedViewed && <CardMark label="Viewed" icon="eye" color="iconMuted" />}
            <Text variant="subheading" numberOfLines={2} className="pr-7">
              {card.displayName}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {joinDetails(role, card.location)}
            </Text>
          </View>
          <CardStats stats={stats} />
        </View>
      </Pressable>
      <View className="absolute right-1.5 top-2.5">{action}</View>
      {children}
    </Card>
  );
}

function CardMark({ label, icon, color }: { label: string; icon: IconName; color: ColorName }) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={12} color={color} />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </View>
  );
}

/** The last stat takes the remaining width, or a line of its own if its value would be cut. */
function CardStats({ stats }: { stats: CardStat[] }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-x-card gap-y-1">
      {stats.map(({ label, value }, index) => {
        const characterCount = Math.min(value.length, MAX_STAT_CHARACTER_COUNT);
        const minWidth =
          Math.max(MIN_STAT_WIDTH, characterCount * STAT_CHARACTER_WIDTH) * fontScale;
        const style: ViewStyle =
          index === stats.length - 1 ? { flex: 1, minWidth } : { maxWidth: '45%' };
        return (
          <View key={index} style={style}>
            <Text variant="subheading" numberOfLines={1}>
              {value}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

export function StudentCardSkeletons() {
  const posterClassName = usePosterClassName();
  return (
    <SkeletonGroup>
      {[0, 1, 2, 3].map((index) => (
        <Card key={index} isCompact className="flex-row">
          <Skeleton className={posterClassName} />
          <View className="flex-1 justify-center gap-3">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-4/5" />
            <Skeleton className="h-8 w-3/4" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
