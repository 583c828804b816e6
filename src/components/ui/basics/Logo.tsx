import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/theme';

import { Text } from './Text';

const LETTER_PATH = 'M20 78V24L50 60L80 24V78';
const BULB_CENTERS = [
  [20, 78],
  [20, 51],
  [20, 24],
  [35, 42],
  [50, 60],
  [65, 42],
  [80, 24],
  [80, 51],
  [80, 78],
];

/** The mark, an M set with marquee bulbs, beside the name. */
export function Logo({ size = 30 }: { size?: number }) {
  return (
    <View className="flex-row items-center gap-2">
      <Svg width={size} height={size} viewBox="4 5 92 92" aria-hidden>
        <Path
          d={LETTER_PATH}
          fill="none"
          stroke={colors.accentStroke}
          strokeWidth={23}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {BULB_CENTERS.map(([x, y]) => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={5.5} fill={colors.warning} />
        ))}
      </Svg>
      <Text variant="kpi">Marquee</Text>
    </View>
  );
}
