import type { ReceivedFamilyInvitation } from '@/api/generated';
import { AcceptInvitationScreen } from '@/screens/families/AcceptInvitationScreen';
import { AddStudentScreen } from '@/screens/families/AddStudentScreen';
import { InvitationLinkScreen } from '@/screens/families/InvitationLinkScreen';
import { LinkedParentsScreen } from '@/screens/families/LinkedParentsScreen';
import { ReviewInvitationScreen } from '@/screens/families/ReviewInvitationScreen';

import { ALL_ROLES, FAMILY_ROLES, type FeatureRoutes } from './types';

export type FamiliesParamList = {
  LinkedParents: undefined;
  AddStudent: undefined;
  AcceptInvitation: undefined;
  InvitationLink: { code: string };
  ReviewInvitation: { invitation: ReceivedFamilyInvitation };
};

// Accepting replaces onboarding for a new account. A role that cannot accept is told why.
const invitationAccess = { roles: ALL_ROLES, setupSteps: ['role', 'add_student'] } as const;

export const familiesRoutes: FeatureRoutes<FamiliesParamList> = {
  LinkedParents: { component: LinkedParentsScreen, roles: FAMILY_ROLES },
  AddStudent: { component: AddStudentScreen, roles: ['parent'] },
  AcceptInvitation: { component: AcceptInvitationScreen, ...invitationAccess },
  InvitationLink: {
    component: InvitationLinkScreen,
    linkPath: 'invitations/:code',
    ...invitationAccess,
  },
  ReviewInvitation: { component: ReviewInvitationScreen, ...invitationAccess },
};
