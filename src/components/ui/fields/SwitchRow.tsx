import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durations } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import type { IconName } from '../basics/Icon';
import { IconTile } from '../basics/IconTile';
import { Text } from '../basics/Text';

const THUMB_TRAVEL = 20;
const THUMB_STYLE = { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.text };

export interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so that it is one large target and one accessible element. */
export function SwitchRow({
  label,
  description,
  icon,
  isOn,
  onChange,
  isDisabled,
}: SwitchRowProps) {
  const thumbOffsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.fade }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
      className={`min-h-[60px] flex-row items-center gap-3 py-2.5 active:opacity-70 ${isDisabled ? 'opacity-50' : ''}`}
    >
      {icon && <IconTile icon={icon} />}
      <View className="flex-1">
        <Text variant="bodyMedium">{label}</Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      <View
        className={`w-[50px] rounded-full border p-0.5 ${isOn ? 'border-accentStroke bg-accentStroke' : 'border-inputOutline bg-outline'}`}
      >
        <Animated.View style={[THUMB_STYLE, thumbOffsetStyle]} />
      </View>
    </Pressable>
  );
}
