import type { StaticScreenProps } from '@react-navigation/native';
import type { ComponentType } from 'react';

import { resolveApiUrl } from '@/api/client';
import type { MediaKind, MediaResponse } from '@/api/generated';
import { AudioViewer } from '@/components/media/viewers/AudioViewer';
import { DocumentViewer } from '@/components/media/viewers/DocumentViewer';
import { ImageViewer } from '@/components/media/viewers/ImageViewer';
import { VideoViewer } from '@/components/media/viewers/VideoViewer';
import type { ViewerProps } from '@/components/media/viewers/viewerProps';
import { ViewerSpinner } from '@/components/media/viewers/ViewerSpinner';
import { QueryState, Screen } from '@/components/ui';
import { usePlayableMedia } from '@/hooks/media/usePlayableMedia';

const VIEWERS: Record<MediaKind, ComponentType<ViewerProps>> = {
  video: VideoViewer,
  audio: AudioViewer,
  image: ImageViewer,
  document: DocumentViewer,
};

export function MediaViewerScreen({ route }: StaticScreenProps<{ item: MediaResponse }>) {
  const { id, kind, title } = route.params.item;
  const { query, reload } = usePlayableMedia(id);
  const Viewer = VIEWERS[kind];

  return (
    <Screen title={title} header="back" layout="fixed" hasOfflineBanner={false}>
      <QueryState
        query={query}
        skeleton={<ViewerSpinner />}
        offlineMessage="This will open as soon as you’re back online."
      >
        {(item) =>
          item.streamUrl && (
            <Viewer item={item} url={resolveApiUrl(item.streamUrl)} onRetry={reload} />
          )
        }
      </QueryState>
    </Screen>
  );
}
