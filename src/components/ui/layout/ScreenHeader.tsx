import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, type IconButtonProps } from '../basics/IconButton';
import { Text } from '../basics/Text';

interface BackButtonProps {
  variant?: IconButtonProps['variant'];
  /** Replaces the default, which pops the current screen. */
  onPress?: () => void;
}

export function BackButton({ variant, onPress }: BackButtonProps) {
  const navigation = useContext(NavigationContext);
  return (
    <IconButton
      icon="chevron-back"
      label="Back"
      variant={variant}
      onPress={onPress ?? (() => navigation?.goBack())}
    />
  );
}

interface LargeHeaderProps {
  title?: string;
  eyebrow?: string;
  right?: ReactNode;
}

export function LargeHeader({ title, eyebrow, right }: LargeHeaderProps) {
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-gutter py-3">
      <View className="flex-1">
        {eyebrow ? (
          <Text color="textMuted" numberOfLines={2}>
            {eyebrow}
          </Text>
        ) : null}
        <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </View>
      {right ? <View className="flex-row items-center gap-2">{right}</View> : null}
    </View>
  );
}

interface BackHeaderProps {
  title?: string;
  content?: ReactNode;
  right?: ReactNode;
  onBack?: () => void;
}

export function BackHeader({ title, content, right, onBack }: BackHeaderProps) {
  return (
    <View className="flex-row items-center gap-3 px-gutter py-3">
      <BackButton onPress={onBack} />
      <View className="flex-1">
        {content}
        {title && !content ? (
          <Text role="heading" variant="heading" align="center" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-[44px] flex-row items-center justify-end gap-2">{right}</View>
    </View>
  );
}
