import type { PropsWithChildren } from 'react';

import { resolveApiUrl } from '@/api/client';
import type { MediaResponse } from '@/api/generated';
import { Poster, type IconName } from '@/components/ui';

import { MEDIA_KINDS } from './mediaKinds';

interface MediaPosterProps {
  item: MediaResponse;
  /** Replaces the kind's icon on the tile that stands in for a missing poster. */
  icon?: IconName;
  className?: string;
}

export function MediaPoster({
  item,
  icon,
  className,
  children,
}: PropsWithChildren<MediaPosterProps>) {
  const appearance = MEDIA_KINDS[item.kind];
  return (
    <Poster
      imageUrl={item.posterUrl ? resolveApiUrl(item.posterUrl) : undefined}
      cacheKey={`poster:${item.id}`}
      icon={icon ?? appearance.icon}
      gradient={appearance.gradient}
      className={className}
    >
      {children}
    </Poster>
  );
}
