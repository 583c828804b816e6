import {
  RecruiterProfileScreen,
  type RecruiterProfileParams,
} from '@/screens/discovery/RecruiterProfileScreen';
import { SavedSearchScreen, type SavedSearchParams } from '@/screens/discovery/SavedSearchScreen';

import type { FeatureRoutes } from './types';

export type DiscoveryParamList = {
  RecruiterProfile: RecruiterProfileParams;
  SavedSearch: SavedSearchParams;
};

export const discoveryRoutes: FeatureRoutes<DiscoveryParamList> = {
  RecruiterProfile: { component: RecruiterProfileScreen, roles: ['recruiter'] },
  SavedSearch: { component: SavedSearchScreen, roles: ['recruiter'] },
};
