import { Pressable } from 'react-native';

import type { ColorName } from '@/theme';

import { Text } from './Text';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  accessibilityLabel?: string;
  className?: string;
}

/** The negative margin gives a 44-point target that lays out as one line of text. */
export function TextLink({
  label,
  onPress,
  color = 'accentText',
  accessibilityLabel = label,
  className = '',
}: TextLinkProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`-my-3 min-h-[44px] min-w-[44px] justify-center active:opacity-70 ${className}`}
    >
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
