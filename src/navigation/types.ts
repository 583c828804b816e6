import type { NavigatorScreenParams } from '@react-navigation/native';

import type { TrackerParams } from '@/screens/tracker/TrackerScreen';
import type { SignUpRole } from '@/utils/roles';

import type { FeatureParamList } from './routes';

export type TabParamList = {
  Home: undefined;
  Profile: undefined;
  Tracker: TrackerParams | undefined;
  Inbox: undefined;
  Discover: undefined;
  Saved: undefined;
  Roster: undefined;
  Import: undefined;
  Accounts: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type RootParamList = FeatureParamList & {
  Welcome: undefined;
  SignInCode: { email: string };
  RoleChoice: undefined;
  Onboarding: { role: SignUpRole };
  ParentInviteStep: undefined;
  AddStudentStep: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Privacy: undefined;
  Terms: undefined;
  Support: undefined;
};

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    // Declaration merging gives every `useNavigation()` call these routes.
    interface RootParamList extends AppParamList {}
  }
}
