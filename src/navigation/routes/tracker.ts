import { TaskDetailScreen } from '@/screens/tracker/TaskDetailScreen';

import { FAMILY_ROLES, type FeatureRoutes } from './types';

export type TrackerParamList = {
  TaskDetail: { taskId: string };
};

export const trackerRoutes: FeatureRoutes<TrackerParamList> = {
  TaskDetail: { component: TaskDetailScreen, roles: FAMILY_ROLES },
};
