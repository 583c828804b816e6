import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durations, radii } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { CountBadge } from '../basics/CountBadge';
import { Text } from '../basics/Text';

const INDICATOR_STYLE = {
  position: 'absolute',
  top: 5,
  bottom: 5,
  borderRadius: radii.input,
  backgroundColor: colors.accent,
} as const;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  badgeCount?: number;
}

interface SegmentedControlProps<Value> {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  className = '',
}: SegmentedControlProps<Value>) {
  const widthPercent = 100 / options.length;
  const offsetPercent = widthPercent * options.findIndex((option) => option.value === value);
  const offsetStyle = useAnimatedStyle(() => ({
    left: withTiming(`${offsetPercent}%` as const, { duration: durations.slide }),
  }));

  return (
    <View className={`rounded-2xl bg-accentText/15 px-[5px] ${className}`}>
      <View role="tablist" className="flex-row">
        {offsetPercent >= 0 && (
          <Animated.View style={[INDICATOR_STYLE, { width: `${widthPercent}%` }, offsetStyle]} />
        )}
        {options.map((option) => (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={option.value === value}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            className="min-h-[48px] flex-1 flex-row items-center justify-center px-1 active:opacity-70"
          >
            <View className="shrink">
              <Text
                variant="bodyStrong"
                color={option.value === value ? 'text' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={{ fontSize: 13 }}
              >
                {option.label}
              </Text>
              <View className="absolute -right-4 -top-4">
                <CountBadge count={option.badgeCount ?? 0} />
              </View>
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
