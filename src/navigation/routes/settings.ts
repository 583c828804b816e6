import { AccountScreen } from '@/screens/settings/AccountScreen';
import { ChangeEmailScreen } from '@/screens/settings/ChangeEmailScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { DeleteStudentScreen } from '@/screens/settings/DeleteStudentScreen';
import { ExportDataScreen } from '@/screens/settings/ExportDataScreen';

import { ALL_ROLES, type FeatureRoutes } from './types';

export type SettingsParamList = {
  Account: undefined;
  ChangeEmail: undefined;
  ExportData: undefined;
  DeleteAccount: undefined;
  DeleteStudent: { profileId: string; displayName: string };
};

export const settingsRoutes: FeatureRoutes<SettingsParamList> = {
  Account: { component: AccountScreen, roles: ALL_ROLES },
  ChangeEmail: { component: ChangeEmailScreen, roles: ALL_ROLES },
  ExportData: { component: ExportDataScreen, roles: ALL_ROLES, linkPath: 'exports' },
  DeleteAccount: {
    component: DeleteAccountScreen,
    roles: ALL_ROLES,
    setupSteps: ['role', 'parent_invite', 'add_student'],
  },
  DeleteStudent: { component: DeleteStudentScreen, roles: ['parent'] },
};
