import { View } from 'react-native';

import { colors, tones, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatusTagProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusTag({ label, tone, icon }: StatusTagProps) {
  const { fill, onFill } = tones[tone];
  return (
    <View className="flex-row">
      <View
        className="flex-row items-center gap-1 rounded-full px-2.5 py-0.5"
        style={{ backgroundColor: colors[fill] }}
      >
        {icon && <Icon name={icon} size={12} color={onFill} />}
        <Text variant="captionStrong" color={onFill} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}
