import type { ComponentType } from 'react';

import type { MediaKind } from '@/api/generated';

import { AudioViewer } from './AudioViewer';
import { DocumentViewer } from './DocumentViewer';
import { ImageViewer } from './ImageViewer';
import { VideoViewer } from './VideoViewer';
import type { ViewerProps } from './viewerProps';

export const VIEWERS: Record<MediaKind, ComponentType<ViewerProps>> = {
  video: VideoViewer,
  audio: AudioViewer,
  image: ImageViewer,
  document: DocumentViewer,
};
