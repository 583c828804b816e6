import type { MediaResponse } from '@/api/generated';
import { MediaScreen } from '@/screens/media/MediaScreen';
import { MediaViewerScreen } from '@/screens/media/MediaViewerScreen';

import { ALL_ROLES, FAMILY_ROLES, type FeatureRoutes } from './types';

export type MediaParamList = {
  Media: undefined;
  MediaViewer: { item: MediaResponse };
};

export const mediaRoutes: FeatureRoutes<MediaParamList> = {
  Media: { component: MediaScreen, roles: FAMILY_ROLES },
  MediaViewer: { component: MediaViewerScreen, roles: ALL_ROLES, options: { animation: 'fade' } },
};
