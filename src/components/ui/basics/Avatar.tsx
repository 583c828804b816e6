import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { colors, durations } from '@/theme';
import { getInitials, pickBySeed } from '@/utils/text';

import { Text } from './Text';

const FILL_COLORS = ['success', 'info', 'warning', 'danger', 'accentText'] as const;

interface AvatarProps {
  name: string;
  size?: number;
  imageUrl?: string | null;
  /** A stable key for the image cache, since a signed `imageUrl` changes between responses. */
  cacheKey?: string;
}

export function Avatar({ name, size = 44, imageUrl, cacheKey }: AvatarProps) {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[pickBySeed(FILL_COLORS, name)] }}
    >
      <Text
        variant="kpi"
        color="background"
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.52 }}
      >
        {getInitials(name)}
      </Text>
      {imageUrl ? (
        <Image
          source={{ uri: imageUrl, cacheKey }}
          recyclingKey={cacheKey}
          accessibilityLabel=""
          transition={durations.fade}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
