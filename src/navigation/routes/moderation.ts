import type { MediaResponse } from '@/api/generated';
import { ReportDetailScreen } from '@/screens/moderation/ReportDetailScreen';
import { ReportedMediaScreen } from '@/screens/moderation/ReportedMediaScreen';

import type { FeatureRoutes } from './types';

export type ModerationParamList = {
  ReportDetail: { reportId: string };
  ReportedMedia: { item: MediaResponse };
};

export const moderationRoutes: FeatureRoutes<ModerationParamList> = {
  ReportDetail: { component: ReportDetailScreen, roles: ['admin'] },
  ReportedMedia: { component: ReportedMediaScreen, roles: ['admin'] },
};
