import type { StaticScreenProps } from '@react-navigation/native';

import { resolveApiUrl } from '@/api/client';
import type { MediaResponse } from '@/api/generated';
import { VIEWERS } from '@/components/media/viewers/viewersByKind';
import { ViewerSpinner } from '@/components/media/viewers/ViewerSpinner';
import { QueryState, Screen } from '@/components/ui';
import { usePlayableMedia } from '@/hooks/media/usePlayableMedia';

export function MediaViewerScreen({ route }: StaticScreenProps<{ item: MediaResponse }>) {
  const { id, kind, title } = route.params.item;
  const query = usePlayableMedia(id);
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
            <Viewer
              key={query.dataUpdatedAt}
              item={item}
              url={resolveApiUrl(item.streamUrl)}
              onRetry={query.refetch}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
