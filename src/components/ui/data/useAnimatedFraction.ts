import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { durations } from '@/theme';
import { clampPercent } from '@/utils/numbers';

/** Eases to `percent` / 100. Reanimated skips the animation when reduced motion is on. */
export function useAnimatedFraction(percent: number): SharedValue<number> {
  const fraction = useSharedValue(0);

  useEffect(() => {
    fraction.set(
      withTiming(clampPercent(percent) / 100, {
        duration: durations.fill,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [fraction, percent]);

  return fraction;
}

export function getProgressAccessibilityProps(label: string, percent: number) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampPercent(percent)),
  } as const;
}
