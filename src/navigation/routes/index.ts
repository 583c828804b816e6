import { discoveryRoutes, type DiscoveryParamList } from './discovery';
import { familiesRoutes, type FamiliesParamList } from './families';
import { mediaRoutes, type MediaParamList } from './media';
import { messagingRoutes, type MessagingParamList } from './messaging';
import { moderationRoutes, type ModerationParamList } from './moderation';
import { outreachRoutes, type OutreachParamList } from './outreach';
import { profilesRoutes, type ProfilesParamList } from './profiles';
import { programsRoutes, type ProgramsParamList } from './programs';
import { settingsRoutes, type SettingsParamList } from './settings';
import { trackerRoutes, type TrackerParamList } from './tracker';
import type { FeatureRoutes } from './types';

export type FeatureParamList = DiscoveryParamList &
  FamiliesParamList &
  MediaParamList &
  MessagingParamList &
  ModerationParamList &
  OutreachParamList &
  ProfilesParamList &
  ProgramsParamList &
  SettingsParamList &
  TrackerParamList;

export const featureRoutes: FeatureRoutes<FeatureParamList> = {
  ...discoveryRoutes,
  ...familiesRoutes,
  ...mediaRoutes,
  ...messagingRoutes,
  ...moderationRoutes,
  ...outreachRoutes,
  ...profilesRoutes,
  ...programsRoutes,
  ...settingsRoutes,
  ...trackerRoutes,
};
