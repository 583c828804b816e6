import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { resolveApiUrl } from '@/api/client';
import type { MediaResponse } from '@/api/generated';
import { VIEWERS } from '@/components/media/viewers/viewersByKind';
import { Screen } from '@/components/ui';

/** Opens the URL that the report signed, since an admin has no access to the item itself. */
export function ReportedMediaScreen({ route }: StaticScreenProps<{ item: MediaResponse }>) {
  const { item } = route.params;
  const [retryCount, setRetryCount] = useState(0);
  const Viewer = VIEWERS[item.kind];

  return (
    <Screen title={item.title} header="back" layout="fixed">
      {item.streamUrl && (
        <Viewer
          key={retryCount}
          item={item}
          url={resolveApiUrl(item.streamUrl)}
          onRetry={() => setRetryCount(retryCount + 1)}
        />
      )}
    </Screen>
  );
}
