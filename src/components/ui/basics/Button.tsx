import { Pressable, View } from 'react-native';

import type { ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { usePendingPress, type PressHandler } from './usePendingPress';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'text' },
  // Translucent, so that it stands out on a screen and on a sheet.
  secondary: { className: 'bg-accentText/15', color: 'text' },
  danger: { className: 'bg-danger', color: 'background' },
  text: { className: '', color: 'accentText' },
  dangerText: { className: '', color: 'danger' },
} satisfies Record<string, { className: string; color: ColorName }>;

const SIZES = {
  regular: { className: 'min-h-[52px] px-5', textVariant: 'subheading', iconSize: 20 },
  small: { className: 'min-h-[44px] px-4', textVariant: 'bodyStrong', iconSize: 17 },
} as const;

export interface ButtonProps {
  label: string;
  /** A returned promise shows progress and blocks further presses until it settles. */
  onPress: PressHandler;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const { isPending, handlePress } = usePendingPress(onPress);
  const isBusy = isLoading || isPending;
  const { className: variantClassName, color } = VARIANTS[variant];
  const { className: sizeClassName, textVariant, iconSize } = SIZES[size];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      className={`justify-center rounded-button py-2 active:opacity-70 ${sizeClassName} ${variantClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      <View
        className={`flex-row items-center justify-center gap-2 ${isBusy ? 'opacity-0' : 'opacity-100'}`}
      >
        {icon && <Icon name={icon} size={iconSize} color={color} />}
        <Text variant={textVariant} color={color} align="center" className="shrink">
          {label}
        </Text>
      </View>
      {isBusy && (
        <View className="absolute inset-0 items-center justify-center">
          <Spinner color={color} />
        </View>
      )}
    </Pressable>
  );
}
