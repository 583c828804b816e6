import { Image } from 'expo-image';
import { useState } from 'react';

import { durations } from '@/theme';

import { ViewerError } from './ViewerError';
import type { ViewerProps } from './viewerProps';
import { ViewerSpinner } from './ViewerSpinner';
import { ZoomableView } from './ZoomableView';

export function ImageViewer({ item, url, onRetry }: ViewerProps) {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'error'>('loading');
  if (status === 'error') return <ViewerError onRetry={onRetry} />;

  return (
    <ZoomableView>
      <Image
        source={{ uri: url, cacheKey: `file:${item.id}` }}
        accessibilityLabel={item.title}
        contentFit="contain"
        // The full resolution is needed for zooming.
        allowDownscaling={false}
        transition={durations.fade}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('error')}
        style={{ flex: 1 }}
      />
      {status === 'loading' && <ViewerSpinner />}
    </ZoomableView>
  );
}
