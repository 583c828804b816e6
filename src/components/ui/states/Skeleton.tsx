import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors } from '@/theme';

const PULSE_DURATION_MS = 900;

/** A pulsing block; `className` gives its size and, optionally, its corner radius. */
export function Skeleton({ className = '' }: { className?: string }) {
  const opacity = useSharedValue(0.9);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  // Two radius classes would be resolved by stylesheet order, not by their order here.
  const radiusClassName = className.includes('rounded') ? '' : 'rounded-lg';
  return (
    <View className={`overflow-hidden ${radiusClassName} ${className}`}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.outline }, pulseStyle]}
      />
    </View>
  );
}

/** Announces its skeletons as one loading indicator. */
export function SkeletonGroup({
  className = '',
  children,
}: PropsWithChildren<{ className?: string }>) {
  return (
    <View accessible role="progressbar" aria-label="Loading" className={`gap-card ${className}`}>
      {children}
    </View>
  );
}

interface SkeletonRowsProps {
  count?: number;
  hasAvatar?: boolean;
}

export function SkeletonRows({ count = 4, hasAvatar = true }: SkeletonRowsProps) {
  return (
    <View>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-3">
          {hasAvatar && <Skeleton className="h-11 w-11 rounded-full" />}
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </View>
  );
}

export function SkeletonCard({ lineCount = 3 }: { lineCount?: number }) {
  return (
    <View className="gap-3.5 rounded-card border border-outline p-5">
      <Skeleton className="h-4 w-2/5" />
      {Array.from({ length: lineCount }, (_, index) => (
        <Skeleton key={index} className={index === lineCount - 1 ? 'h-3 w-3/5' : 'h-3 w-full'} />
      ))}
    </View>
  );
}
