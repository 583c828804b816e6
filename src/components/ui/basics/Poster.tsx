import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { colors, durations, type ColorName } from '@/theme';

import { GradientTile, type GradientTileProps } from './GradientTile';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PosterProps extends GradientTileProps {
  imageUrl?: string | null;
  /** A stable key for the image cache, since a signed `imageUrl` changes between responses. */
  cacheKey?: string;
}

/** An image over a gradient tile, which shows while the image is absent, loading or failed. */
export function Poster({ imageUrl, cacheKey, children, ...tileProps }: PosterProps) {
  return (
    <GradientTile {...tileProps}>
      {imageUrl ? (
        <Image
          source={{ uri: imageUrl, cacheKey }}
          recyclingKey={cacheKey}
          accessibilityLabel=""
          transition={durations.fade}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </GradientTile>
  );
}

interface PosterTagProps {
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
  className?: string;
}

export function PosterTag({ label, icon, iconColor, className = '' }: PosterTagProps) {
  return (
    <View className={`flex-row items-center gap-1 rounded-full bg-scrim px-2 py-0.5 ${className}`}>
      {icon && <Icon name={icon} size={11} color={iconColor} />}
      <Text variant="captionStrong" numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function PlayBadge() {
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <View className="h-14 w-14 items-center justify-center rounded-full bg-scrim pl-1">
        <Icon name="play" size={24} />
      </View>
    </View>
  );
}

/** Fades the lower half of a poster to `color`, for legible text on any image. */
export function PosterScrim({ color = 'scrim' }: { color?: ColorName }) {
  // The same RGB at zero alpha: fading from `transparent` passes through black on iOS.
  const transparentColor = `${colors[color].slice(0, 7)}00`;
  return (
    <LinearGradient
      colors={[transparentColor, colors[color]]}
      locations={[0.4, 1]}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    />
  );
}
