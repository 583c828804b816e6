import { LinearGradient } from 'expo-linear-gradient';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { gradients, type GradientName } from '@/theme';
import { pickBySeed } from '@/utils/text';

import { Icon, toIconName } from './Icon';

const SEEDED_GRADIENTS = ['teal', 'blue', 'coral', 'gold', 'violet'] as const;

export interface GradientTileProps extends PropsWithChildren {
  /** An Ionicons name, such as a catalog discipline's `icon`. */
  icon?: string;
  /** Selects a stable gradient when `gradient` is not given. */
  seed?: string;
  gradient?: GradientName;
  className?: string;
}

export function GradientTile({
  icon,
  seed = '',
  gradient = pickBySeed(SEEDED_GRADIENTS, seed),
  className = '',
  children,
}: GradientTileProps) {
  const [iconSize, setIconSize] = useState(0);

  return (
    <View
      className={`overflow-hidden ${className}`}
      onLayout={({ nativeEvent: { layout } }) =>
        setIconSize(Math.round(Math.min(layout.width, layout.height) * 0.85))
      }
    >
      <LinearGradient
        colors={gradients[gradient]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {icon && iconSize > 0 ? (
        <View
          className="absolute opacity-25"
          style={{
            right: -iconSize * 0.14,
            bottom: -iconSize * 0.16,
            transform: [{ rotate: '-14deg' }],
          }}
        >
          <Icon name={toIconName(icon)} size={iconSize} />
        </View>
      ) : null}
      {children}
    </View>
  );
}
