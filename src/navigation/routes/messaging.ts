import { BlockedRecruitersScreen } from '@/screens/messaging/BlockedRecruitersScreen';
import { ThreadScreen } from '@/screens/messaging/ThreadScreen';

import { FAMILY_ROLES, type FeatureRoutes } from './types';

export type MessagingParamList = {
  Thread: { requestId: string };
  BlockedRecruiters: undefined;
};

export const messagingRoutes: FeatureRoutes<MessagingParamList> = {
  Thread: { component: ThreadScreen, roles: [...FAMILY_ROLES, 'recruiter'] },
  BlockedRecruiters: { component: BlockedRecruitersScreen, roles: FAMILY_ROLES },
};
