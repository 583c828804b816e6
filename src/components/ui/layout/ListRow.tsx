import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '@/theme';

import { Icon, type IconName } from '../basics/Icon';
import { IconTile } from '../basics/IconTile';
import { Text } from '../basics/Text';

const BODY_CLASS_NAME = 'min-h-[60px] flex-1 flex-row items-center gap-3 py-2.5';

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
  /** Rendered outside the pressable area, so it can be a control of its own. */
  leading?: ReactNode;
  /** Rendered outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  value?: string;
  /** A tag before the chevron, inside the pressable area. */
  badge?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isStruck?: boolean;
  titleLines?: number;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textMuted',
  icon,
  iconColor,
  leading,
  trailing,
  value,
  badge,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  isDestructive = false,
  isStruck = false,
  titleLines = 2,
  accessibilityLabel,
}: ListRowProps) {
  const activeTitleColor = isDestructive ? 'danger' : 'text';
  const body = (
    <>
      {icon && <IconTile icon={icon} color={isDestructive ? 'danger' : iconColor} />}
      <View className="flex-1">
        <Text
          variant="bodyMedium"
          color={isStruck ? 'textMuted' : activeTitleColor}
          numberOfLines={titleLines}
          style={isStruck && { textDecorationLine: 'line-through' }}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="textMuted" align="right" numberOfLines={2} className="max-w-[45%]">
          {value}
        </Text>
      ) : null}
      {badge}
      {hasChevron && <Icon name="chevron-forward" size={18} color="iconMuted" />}
    </>
  );

  return (
    <View className="flex-row items-center gap-3">
      {leading}
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          className={`${BODY_CLASS_NAME} active:opacity-70`}
        >
          {body}
        </Pressable>
      ) : (
        <View className={BODY_CLASS_NAME}>{body}</View>
      )}
      {trailing}
    </View>
  );
}
