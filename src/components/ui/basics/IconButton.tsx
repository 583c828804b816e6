import { Pressable, View } from 'react-native';

import type { ColorName } from '@/theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { usePendingPress, type PressHandler } from './usePendingPress';

const VARIANT_CLASS_NAMES = {
  surface: 'bg-surface',
  accent: 'bg-accent',
  overlay: 'bg-scrim',
  plain: '',
};

const SHAPE_CLASS_NAMES = {
  circle: 'h-11 w-11 rounded-full',
  square: 'h-[52px] w-[52px] rounded-button',
};

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  shape?: keyof typeof SHAPE_CLASS_NAMES;
  color?: ColorName;
  isSelected?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  shape = 'circle',
  color = 'text',
  isSelected = false,
  isLoading = false,
  isDisabled = false,
  badgeCount = 0,
}: IconButtonProps) {
  const { isPending, handlePress } = usePendingPress(onPress);
  const isBusy = isLoading || isPending;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      accessibilityValue={badgeCount > 0 ? { text: String(badgeCount) } : undefined}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      className={`items-center justify-center active:opacity-70 ${SHAPE_CLASS_NAMES[shape]} ${VARIANT_CLASS_NAMES[variant]} ${isDisabled ? 'opacity-40' : ''}`}
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} size={22} color={isSelected ? 'accentText' : color} />
      )}
      <View className="absolute -right-1 -top-1">
        <CountBadge count={badgeCount} />
      </View>
    </Pressable>
  );
}
