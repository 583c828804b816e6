import { Pressable } from 'react-native';

import type { ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  className?: string;
}

/** The negative margin gives a 44-point target that lays out as one line of text. */
export function TextLink({
  label,
  onPress,
  color = 'accentText',
  trailingIcon,
  accessibilityLabel = label,
  className = '',
}: TextLinkProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`-my-3 min-h-[44px] min-w-[44px] flex-row items-center gap-0.5 active:opacity-70 ${className}`}
    >
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Pressable>
  );
}
