import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { MediaResponse } from '@/api/generated';
import { IconButton, PlayBadge, PosterScrim, PosterTag, Text } from '@/components/ui';
import { useOpenMedia } from '@/hooks/media/useOpenMedia';

import { formatItemDuration, getOpenLabel, isPlayable, MEDIA_KINDS } from './mediaKinds';
import { MediaPoster } from './MediaPoster';

interface FeaturedItemCardProps {
  item: MediaResponse;
  onShowOptions?: (item: MediaResponse) => void;
}

export const FeaturedItemCard = memo(function FeaturedItemCard({
  item,
  onShowOptions,
}: FeaturedItemCardProps) {
  const openMedia = useOpenMedia();

  return (
    <View>
      <Pressable
        role="button"
        aria-label={getOpenLabel(item)}
        onPress={() => openMedia(item)}
        className="active:opacity-70"
      >
        <MediaPoster item={item} className="aspect-video w-full justify-between rounded-card">
          <PosterScrim />
          {isPlayable(item) && <PlayBadge />}
          <PosterTag label="Featured" icon="star" iconColor="warning" className="m-4 self-start" />
          <View className="m-4 flex-row items-center gap-3">
            <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
              {item.title}
            </Text>
            <PosterTag label={formatItemDuration(item) ?? MEDIA_KINDS[item.kind].label} />
          </View>
        </MediaPoster>
      </Pressable>
      {onShowOptions && (
        <View className="absolute right-2.5 top-2.5">
          <IconButton
            icon="ellipsis-horizontal"
            label={`Options for ${item.title}`}
            variant="overlay"
            onPress={() => onShowOptions(item)}
          />
        </View>
      )}
    </View>
  );
});
