import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/theme';

import { Text } from '../basics/Text';
import { ProgressArc } from './ProgressArc';
import { getProgressAccessibilityProps } from './useAnimatedFraction';

const RADIUS = 92;
const TRACK_WIDTH = 12;
const VALUE_WIDTH = 20;
const WIDTH = RADIUS * 2 + VALUE_WIDTH;
const HEIGHT = RADIUS + VALUE_WIDTH;
const PATH = `M${VALUE_WIDTH / 2} ${WIDTH / 2}a${RADIUS} ${RADIUS} 0 0 1 ${RADIUS * 2} 0`;

interface GaugeProps {
  percent: number;
  /** The accessible name. */
  label: string;
  caption?: string;
}

export function Gauge({ percent, label, caption }: GaugeProps) {
  return (
    <View {...getProgressAccessibilityProps(label, percent)} className="self-center">
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d={PATH}
          fill="none"
          stroke={colors.surface}
          strokeWidth={TRACK_WIDTH}
          strokeLinecap="round"
        />
        <ProgressArc
          d={PATH}
          length={Math.PI * RADIUS}
          percent={percent}
          stroke={percent >= 100 ? colors.success : colors.accentStroke}
          strokeWidth={VALUE_WIDTH}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-end">
        <Text variant="display" maxFontSizeMultiplier={1.2}>
          {`${Math.round(percent)}%`}
        </Text>
        {caption ? (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
