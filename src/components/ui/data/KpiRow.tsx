import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme';

import { Text } from '../basics/Text';

export interface KpiItem {
  value: string | number;
  label: string;
  color?: ColorName;
}

interface KpiRowProps extends PropsWithChildren {
  items: readonly KpiItem[];
  className?: string;
}

export function KpiRow({ items, className = '', children }: KpiRowProps) {
  return (
    <View className={`flex-row gap-2 ${children ? 'items-center' : 'items-start'} ${className}`}>
      {items.map(({ value, label, color }, index) => (
        <View key={index} accessible className="flex-1">
          <Text variant="kpi" color={color} align="center" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text color="textMuted" align="center" numberOfLines={2}>
            {label}
          </Text>
        </View>
      ))}
      {children ? <View className="flex-1 items-center">{children}</View> : null}
    </View>
  );
}
