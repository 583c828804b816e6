import { FlatList, Pressable } from 'react-native';

import type { MediaResponse } from '@/api/generated';
import { PosterTag } from '@/components/ui';
import { useOpenMedia } from '@/hooks/media/useOpenMedia';

import { getOpenLabel, MEDIA_KINDS } from './mediaKinds';
import { MediaPoster } from './MediaPoster';

const INITIAL_TILE_COUNT = 4;

export function MediaGallery({ items }: { items: MediaResponse[] }) {
  const openMedia = useOpenMedia();

  return (
    <FlatList
      horizontal
      data={items}
      initialNumToRender={INITIAL_TILE_COUNT}
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter grow-0"
      contentContainerClassName="gap-2.5 px-gutter"
      renderItem={({ item }) => (
        <Pressable
          role="button"
          aria-label={getOpenLabel(item)}
          onPress={() => openMedia(item)}
          className="active:opacity-70"
        >
          <MediaPoster item={item} className="h-[104px] w-[148px] rounded-poster">
            <PosterTag
              label={item.title}
              icon={item.kind === 'video' ? 'play' : MEDIA_KINDS[item.kind].icon}
              className="absolute bottom-2 left-2 max-w-[132px]"
            />
          </MediaPoster>
        </Pressable>
      )}
    />
  );
}
