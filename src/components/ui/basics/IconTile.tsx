import { View } from 'react-native';

import type { ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconTile({ icon, color = 'accentText', size = 40 }: IconTileProps) {
  return (
    <View
      className="items-center justify-center rounded-input bg-accentStroke/15"
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
