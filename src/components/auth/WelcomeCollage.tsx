import { View } from 'react-native';

import { GradientTile, Icon, PosterScrim, type IconName } from '@/components/ui';
import type { GradientName } from '@/theme';

const TILE_ROWS: { icon: IconName; gradient: GradientName }[][] = [
  [
    { icon: 'football', gradient: 'teal' },
    { icon: 'mic', gradient: 'indigo' },
    { icon: 'body', gradient: 'coral' },
  ],
  [
    { icon: 'basketball', gradient: 'gold' },
    { icon: 'film', gradient: 'blue' },
    { icon: 'color-palette', gradient: 'violet' },
  ],
  [
    { icon: 'musical-notes', gradient: 'coral' },
    { icon: 'baseball', gradient: 'teal' },
    { icon: 'camera', gradient: 'gold' },
  ],
];

/** Decorative tiles that fill the space above the sign-in form and fade into the background. */
export function WelcomeCollage() {
  return (
    <View aria-hidden className="min-h-[96px] flex-1 overflow-hidden">
      <View className="absolute -left-[14%] top-7 w-[128%] -rotate-[7deg] gap-3">
        {TILE_ROWS.map((tiles, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-3">
            {tiles.map(({ icon, gradient }) => (
              <GradientTile
                key={icon}
                icon={icon}
                gradient={gradient}
                className="h-44 flex-1 rounded-card"
              >
                <View className="absolute left-4 top-4">
                  <Icon name={icon} size={26} />
                </View>
              </GradientTile>
            ))}
          </View>
        ))}
      </View>
      <PosterScrim color="background" />
    </View>
  );
}
