import { BlockedRecruitersScreen } from '@/screens/messaging/BlockedRecruitersScreen';
import { ThreadScreen, type ThreadParams } from '@/screens/messaging/ThreadScreen';

import { FAMILY_ROLES, type FeatureRoutes } from './types';

export type MessagingParamList = {
  Thread: ThreadParams;
  BlockedRecruiters: undefined;
};

export const messagingRoutes: FeatureRoutes<MessagingParamList> = {
  Thread: { component: ThreadScreen, roles: [...FAMILY_ROLES, 'recruiter'] },
  BlockedRecruiters: { component: BlockedRecruitersScreen, roles: FAMILY_ROLES },
};
