import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, sizes, type ColorName } from '@/theme';

import { Text } from '../basics/Text';
import { ProgressArc } from './ProgressArc';
import { getProgressAccessibilityProps } from './useAnimatedFraction';

interface ProgressRingProps {
  percent: number;
  /** The accessible name. */
  label: string;
  size?: number;
  color?: ColorName;
  valueText?: string;
  caption?: string;
}

export function ProgressRing({
  percent,
  label,
  size = sizes.ring,
  color = 'accentStroke',
  valueText,
  caption,
}: ProgressRingProps) {
  const isSmall = size < 64;
  const strokeWidth = size < 50 ? 4 : 5;
  const radius = (size - strokeWidth) / 2;
  const halfCircle = `a${radius} ${radius} 0 0 1 0`;
  const path = `M${size / 2} ${strokeWidth / 2}${halfCircle} ${radius * 2}${halfCircle} ${-radius * 2}`;

  return (
    <View {...getProgressAccessibilityProps(label, percent)} style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Path d={path} fill="none" stroke={colors.surface} strokeWidth={strokeWidth} />
        <ProgressArc
          d={path}
          length={2 * Math.PI * radius}
          percent={percent}
          stroke={colors[color]}
          strokeWidth={strokeWidth}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant={isSmall ? 'captionStrong' : 'subheading'} maxFontSizeMultiplier={1.15}>
          {valueText ?? `${Math.round(percent)}${isSmall ? '' : '%'}`}
        </Text>
        {caption ? (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.15} className="-mt-1">
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
