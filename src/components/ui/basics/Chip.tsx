import type { PropsWithChildren } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import type { ColorName } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress?: () => void;
  /** Makes the whole chip a remove button, in place of `onPress`. */
  onRemove?: () => void;
  isSelected?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  onRemove,
  isSelected = Boolean(onRemove),
  icon,
  iconColor = 'accentText',
  trailingIcon = onRemove ? 'close' : undefined,
  accessibilityLabel = onRemove ? `Remove ${label}` : label,
}: ChipProps) {
  const action = onRemove ?? onPress;
  const pill = (
    <View
      className={`min-h-[36px] max-w-full flex-row items-center gap-1.5 rounded-full px-3.5 ${isSelected ? 'bg-accent' : 'bg-accentText/15'}`}
    >
      {icon && <Icon name={icon} size={15} color={isSelected ? 'text' : iconColor} />}
      <Text variant="bodyMedium" numberOfLines={1} className="shrink" style={{ fontSize: 13 }}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} />}
    </View>
  );
  if (!action) return <View className="max-w-full py-1">{pill}</View>;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      onPress={() => {
        playSelectionHaptic();
        action();
      }}
      className="max-w-full py-1 active:opacity-70"
    >
      {pill}
    </Pressable>
  );
}

interface ChipRowProps extends PropsWithChildren {
  /** One line that scrolls through the parent's gutter; by default the chips wrap. */
  isScrollable?: boolean;
  className?: string;
}

export function ChipRow({ isScrollable = false, className = '', children }: ChipRowProps) {
  if (!isScrollable) {
    return <View className={`flex-row flex-wrap gap-x-2 ${className}`}>{children}</View>;
  }
  return (
    <View className={`-mx-gutter ${className}`}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter"
      >
        {children}
      </ScrollView>
    </View>
  );
}
