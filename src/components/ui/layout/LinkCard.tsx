import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Card } from './Card';

type CardProps = ComponentProps<typeof Card>;

interface LinkCardProps extends Pick<
  CardProps,
  'isFeatured' | 'isCompact' | 'accessibilityLabel' | 'children'
> {
  leading: ReactNode;
  title: string;
  onPress: () => void;
}

/** A one-row card that opens another screen. `children` are the lines under the title. */
export function LinkCard({ leading, title, children, ...cardProps }: LinkCardProps) {
  return (
    <Card {...cardProps}>
      <View className="flex-row items-center gap-3">
        {leading}
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={3}>
            {title}
          </Text>
          {children}
        </View>
        <Icon name="chevron-forward" size={18} color="iconMuted" />
      </View>
    </Card>
  );
}
