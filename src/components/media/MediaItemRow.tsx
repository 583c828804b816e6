import { memo } from 'react';
import { View } from 'react-native';

import type { Limits, MediaResponse } from '@/api/generated';
import { IconButton, Spinner, Text } from '@/components/ui';
import { useOpenMedia } from '@/hooks/media/useOpenMedia';
import { formatFileSize } from '@/utils/numbers';
import { joinDetails } from '@/utils/text';

import { describeProcessingFailure } from './failureMessages';
import { FailureNotice } from './FailureNotice';
import { formatItemDuration, getOpenLabel, MEDIA_KINDS } from './mediaKinds';
import { MediaPoster } from './MediaPoster';
import { MediaRowLayout, THUMBNAIL_CLASS_NAME } from './MediaRowLayout';

interface MediaItemRowProps {
  item: MediaResponse;
  limits: Limits;
  isProfilePhoto: boolean;
  /** Both are absent offline, and for a view-only parent. */
  onShowOptions?: (item: MediaResponse) => void;
  onRetry?: (item: MediaResponse) => void;
}

export const MediaItemRow = memo(function MediaItemRow({
  item,
  limits,
  isProfilePhoto,
  onShowOptions,
  onRetry,
}: MediaItemRowProps) {
  const openMedia = useOpenMedia();
  const isReady = item.status === 'ready';

  return (
    <MediaRowLayout
      title={item.title}
      thumbnail={
        <MediaPoster item={item} className={THUMBNAIL_CLASS_NAME}>
          {item.status === 'uploading' && (
            <View className="flex-1 items-center justify-center bg-scrim">
              <Spinner color="text" label={`Preparing ${item.title}`} />
            </View>
          )}
        </MediaPoster>
      }
      press={isReady ? { label: getOpenLabel(item), onPress: () => openMedia(item) } : undefined}
      trailing={
        onShowOptions && (
          <IconButton
            icon="ellipsis-horizontal"
            label={`Options for ${item.title}`}
            variant="plain"
            color="iconMuted"
            onPress={() => onShowOptions(item)}
          />
        )
      }
    >
      {item.status === 'failed' ? (
        <FailureNotice
          title={item.title}
          message={describeProcessingFailure(item, limits)}
          onRetry={onRetry && (() => onRetry(item))}
        />
      ) : (
        <Text variant="caption" color="textMuted">
          {isReady
            ? joinDetails(
                isProfilePhoto ? 'Profile photo' : MEDIA_KINDS[item.kind].label,
                formatItemDuration(item) ?? formatFileSize(item.sizeBytes),
              )
            : 'Getting it ready…'}
        </Text>
      )}
    </MediaRowLayout>
  );
});
