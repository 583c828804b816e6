import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';

import type { MediaResponse } from '@/api/generated';
import { GradientTile, PlayBadge, PosterScrim, PosterTag, type IconName } from '@/components/ui';
import { useOpenMedia } from '@/hooks/media/useOpenMedia';
import { joinDetails } from '@/utils/text';

import { formatItemDuration, getOpenLabel, isPlayable } from './mediaKinds';
import { MediaPoster } from './MediaPoster';

interface FeaturedMediaProps {
  item: MediaResponse | null;
  /** The icon and the color seed of the tile that a profile without media shows. */
  icon: IconName;
  seed: string;
  className?: string;
}

/** The top of a profile. It fades into the background, and `children` are drawn over it. */
export function FeaturedMedia({
  item,
  icon,
  seed,
  className,
  children,
}: PropsWithChildren<FeaturedMediaProps>) {
  const openMedia = useOpenMedia();

  return (
    <View className={className}>
      {item ? (
        <Pressable
          role="button"
          aria-label={getOpenLabel(item)}
          onPress={() => openMedia(item)}
          className="absolute inset-0 active:opacity-70"
        >
          <MediaPoster item={item} className="flex-1">
            <PosterScrim color="background" />
            {isPlayable(item) && <PlayBadge />}
            <PosterTag
              label={joinDetails(item.title, formatItemDuration(item))}
              className="absolute bottom-20 right-4 max-w-[70%]"
            />
          </MediaPoster>
        </Pressable>
      ) : (
        <GradientTile icon={icon} seed={seed} className="absolute inset-0">
          <PosterScrim color="background" />
        </GradientTile>
      )}
      {children}
    </View>
  );
}
