import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, Icon, Text } from '@/components/ui';

import type { Counterpart } from './requestText';

interface CounterpartSummaryProps extends PropsWithChildren {
  counterpart: Counterpart;
  /** Sits at the end of the name's line. */
  accessory?: ReactNode;
  /** Wraps the name and the details instead of truncating them. */
  isMultiline?: boolean;
}

/** Avatar, name with the verified mark, and details. `children` go under the details. */
export function CounterpartSummary({
  counterpart: { name, details, isVerified },
  accessory,
  isMultiline = false,
  children,
}: CounterpartSummaryProps) {
  const lineCount = isMultiline ? undefined : 1;
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text variant="subheading" numberOfLines={lineCount} className="shrink">
            {name}
          </Text>
          {isVerified && (
            <View accessible role="img" aria-label="Verified by Marquee">
              <Icon name="shield-checkmark" size={16} color="success" />
            </View>
          )}
          {accessory ? <View className="ml-auto">{accessory}</View> : null}
        </View>
        <Text variant="caption" color="textMuted" numberOfLines={lineCount}>
          {details}
        </Text>
        {children}
      </View>
    </View>
  );
}
