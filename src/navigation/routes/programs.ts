import type { PickedFile } from '@/adapters/filePicker';
import type { InviteStatus, ProgramInvitation } from '@/api/generated';
import { ImportReviewScreen } from '@/screens/programs/ImportReviewScreen';
import { JoinProgramScreen } from '@/screens/programs/JoinProgramScreen';
import { LeaderCommentsScreen } from '@/screens/programs/LeaderCommentsScreen';
import { LinkedProgramsScreen } from '@/screens/programs/LinkedProgramsScreen';
import { ProgramInvitationScreen } from '@/screens/programs/ProgramInvitationScreen';
import { ProgramLeadersScreen } from '@/screens/programs/ProgramLeadersScreen';
import { ProgramLinkScreen } from '@/screens/programs/ProgramLinkScreen';
import { RosterInvitationsScreen } from '@/screens/programs/RosterInvitationsScreen';
import { RosterStudentScreen } from '@/screens/programs/RosterStudentScreen';

import { FAMILY_ROLES, type FeatureRoutes } from './types';

export type ProgramsParamList = {
  ImportReview: { file: PickedFile };
  RosterInvitations: { status: InviteStatus } | undefined;
  RosterStudent: { profileId: string };
  ProgramLeaders: undefined;
  LinkedPrograms: undefined;
  JoinProgram: undefined;
  ProgramLink: { code: string };
  ProgramInvitation: { invitation: ProgramInvitation; code?: string };
  LeaderComments: undefined;
};

export const programsRoutes: FeatureRoutes<ProgramsParamList> = {
  ImportReview: { component: ImportReviewScreen, roles: ['leader'] },
  RosterInvitations: { component: RosterInvitationsScreen, roles: ['leader'] },
  RosterStudent: { component: RosterStudentScreen, roles: ['leader'] },
  ProgramLeaders: { component: ProgramLeadersScreen, roles: ['leader'] },
  LinkedPrograms: { component: LinkedProgramsScreen, roles: FAMILY_ROLES },
  JoinProgram: { component: JoinProgramScreen, roles: FAMILY_ROLES },
  ProgramLink: { component: ProgramLinkScreen, roles: FAMILY_ROLES, linkPath: 'join/:code' },
  ProgramInvitation: { component: ProgramInvitationScreen, roles: FAMILY_ROLES },
  LeaderComments: { component: LeaderCommentsScreen, roles: FAMILY_ROLES },
};
