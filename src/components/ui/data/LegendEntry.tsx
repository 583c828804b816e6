import { View } from 'react-native';

import { colors, type ColorName } from '@/theme';

import { Text } from '../basics/Text';

interface LegendEntryProps {
  label: string;
  color: ColorName;
  isSelected?: boolean;
}

/** Names one color of a chart. */
export function LegendEntry({ label, color, isSelected = false }: LegendEntryProps) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: colors[color] }} />
      <Text variant={isSelected ? 'captionStrong' : 'caption'} className="shrink">
        {label}
      </Text>
    </View>
  );
}
