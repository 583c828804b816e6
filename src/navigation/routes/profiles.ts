import { ProfilePreviewScreen } from '@/screens/profiles/ProfilePreviewScreen';
import {
  ProfileSectionScreen,
  type ProfileSectionParams,
} from '@/screens/profiles/ProfileSectionScreen';
import { VisibilityScreen } from '@/screens/profiles/VisibilityScreen';

import { FAMILY_ROLES, type FeatureRoutes } from './types';

export type ProfilesParamList = {
  ProfileSection: ProfileSectionParams;
  ProfilePreview: undefined;
  Visibility: undefined;
};

export const profilesRoutes: FeatureRoutes<ProfilesParamList> = {
  ProfileSection: { component: ProfileSectionScreen, roles: FAMILY_ROLES },
  ProfilePreview: { component: ProfilePreviewScreen, roles: FAMILY_ROLES },
  Visibility: { component: VisibilityScreen, roles: FAMILY_ROLES },
};
