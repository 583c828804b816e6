import { ApplicationScreen } from '@/screens/outreach/ApplicationScreen';
import { IntroductionScreen } from '@/screens/outreach/IntroductionScreen';

import { FAMILY_ROLES, type FeatureRoutes } from './types';

export type OutreachParamList = {
  Application: { applicationId: string };
  Introduction: { applicationId: string };
};

export const outreachRoutes: FeatureRoutes<OutreachParamList> = {
  Application: { component: ApplicationScreen, roles: FAMILY_ROLES },
  Introduction: { component: IntroductionScreen, roles: FAMILY_ROLES },
};
