import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../basics/Text';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
}

export function SectionHeader({ title, subtitle, accessory }: SectionHeaderProps) {
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="subheading" className="flex-1">
          {title}
        </Text>
        {accessory}
      </View>
      {subtitle ? (
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
