import type { ComponentProps } from 'react';

import type { MediaKind, MediaResponse } from '@/api/generated';
import type { GradientTile, IconName } from '@/components/ui';
import { formatDuration } from '@/utils/numbers';

interface KindAppearance {
  label: string;
  noun: string;
  icon: IconName;
  gradient: ComponentProps<typeof GradientTile>['gradient'];
  titleExample: string;
}

export const MEDIA_KINDS: Record<MediaKind, KindAppearance> = {
  video: {
    label: 'Video',
    noun: 'a video',
    icon: 'videocam',
    gradient: 'blue',
    titleExample: 'Fall highlights',
  },
  audio: {
    label: 'Audio',
    noun: 'a recording',
    icon: 'musical-notes',
    gradient: 'coral',
    titleExample: 'Recital solo',
  },
  image: {
    label: 'Image',
    noun: 'an image',
    icon: 'image',
    gradient: 'gold',
    titleExample: 'Opening night',
  },
  document: {
    label: 'PDF',
    noun: 'a PDF',
    icon: 'document-text',
    gradient: 'slate',
    titleExample: 'Résumé',
  },
};

export function isPlayable({ kind }: MediaResponse): boolean {
  return kind === 'video' || kind === 'audio';
}

export function formatItemDuration({ durationSec }: MediaResponse): string | undefined {
  return durationSec === null ? undefined : formatDuration(durationSec);
}

/** Returns the accessibility label of a control that opens `item`. */
export function getOpenLabel(item: MediaResponse): string {
  return `${isPlayable(item) ? 'Play' : 'Open'} ${item.title}`;
}
