import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, type ColorName } from '@/theme';

import { getProgressAccessibilityProps, useAnimatedFraction } from './useAnimatedFraction';

const HEIGHT = 6;

interface ProgressBarProps {
  percent: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  className?: string;
}

export function ProgressBar({
  percent,
  label,
  color = 'accentStroke',
  className = '',
}: ProgressBarProps) {
  const fraction = useAnimatedFraction(percent);
  const widthStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));

  return (
    <View
      {...getProgressAccessibilityProps(label, percent)}
      className={`overflow-hidden rounded-full bg-accentText/15 ${className}`}
    >
      <Animated.View
        style={[
          { height: HEIGHT, borderRadius: HEIGHT / 2, backgroundColor: colors[color] },
          widthStyle,
        ]}
      />
    </View>
  );
}
