import { Pressable, View } from 'react-native';

import type { Readiness, RosterSummary } from '@/api/generated';
import { zReadiness } from '@/api/generated/zod.gen';
import { LegendEntry, Text } from '@/components/ui';
import { colors } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { READINESS_COLORS, READINESS_LABELS } from './readiness';

const UNSELECTED_OPACITY = 0.3;

interface ReadinessCardProps {
  summary: RosterSummary;
  selectedReadiness: Readiness | undefined;
  onSelect: (readiness: Readiness | undefined) => void;
}

/** Each legend entry also filters the roster. */
export function ReadinessCard({ summary, selectedReadiness, onSelect }: ReadinessCardProps) {
  const segments = zReadiness.options.map((readiness) => ({
    readiness,
    count: summary[`${readiness}Count`],
    isSelected: readiness === selectedReadiness,
    style: {
      backgroundColor: colors[READINESS_COLORS[readiness]],
      opacity: selectedReadiness && readiness !== selectedReadiness ? UNSELECTED_OPACITY : 1,
    },
  }));

  return (
    <View className="rounded-card border border-outline px-5 pb-2 pt-4">
      <Text role="heading" variant="subheading">
        Profile completeness
      </Text>
      <View aria-hidden className="mt-3 h-3 flex-row gap-1">
        {segments
          .filter(({ count }) => count > 0)
          .map(({ readiness, count, style }) => (
            <View
              key={readiness}
              className="min-w-3 rounded-full"
              style={{ ...style, flex: count }}
            />
          ))}
      </View>
      <View className="flex-row justify-between gap-x-2">
        {segments.map(({ readiness, count, isSelected }) => (
          <Pressable
            key={readiness}
            role="button"
            aria-label={`${count} ${READINESS_LABELS[readiness].toLowerCase()}`}
            accessibilityState={{ selected: isSelected }}
            onPress={() => {
              playSelectionHaptic();
              onSelect(isSelected ? undefined : readiness);
            }}
            className="min-h-11 shrink flex-row flex-wrap content-center gap-x-1 py-1.5 active:opacity-70"
          >
            <LegendEntry label={String(count)} color={READINESS_COLORS[readiness]} isSelected />
            <Text variant={isSelected ? 'captionStrong' : 'caption'} numberOfLines={1}>
              {READINESS_LABELS[readiness].toLowerCase()}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
