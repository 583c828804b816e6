import { createAccountsState, type AccountsState } from './routes/accounts';
import { createDiscoveryState, type DiscoveryState } from './routes/discovery';
import { createMediaState, type MediaState } from './routes/media';
import { createMessagingState, type MessagingState } from './routes/messaging';
import { createModerationState, type ModerationState } from './routes/moderation';
import { createProfilesState, type ProfilesState } from './routes/profiles';
import { createProgramsState, type ProgramsState } from './routes/programs';
import { createTrackerState, type TrackerState } from './routes/tracker';

export interface FakeState {
  accounts: AccountsState;
  discovery: DiscoveryState;
  media: MediaState;
  messaging: MessagingState;
  moderation: ModerationState;
  profiles: ProfilesState;
  programs: ProgramsState;
  tracker: TrackerState;
}

export function createState(): FakeState {
  return {
    accounts: createAccountsState(),
    discovery: createDiscoveryState(),
    media: createMediaState(),
    messaging: createMessagingState(),
    moderation: createModerationState(),
    profiles: createProfilesState(),
    programs: createProgramsState(),
    tracker: createTrackerState(),
  };
}
