import type { FakeRoutes } from '../http';
import { accountsRoutes } from './accounts';
import { discoveryRoutes } from './discovery';
import { mediaRoutes } from './media';
import { messagingRoutes } from './messaging';
import { moderationRoutes } from './moderation';
import { profilesRoutes } from './profiles';
import { programsRoutes } from './programs';
import { trackerRoutes } from './tracker';

export { publicRoutes } from './accounts';

export const authenticatedRoutes: FakeRoutes = {
  ...accountsRoutes,
  ...discoveryRoutes,
  ...mediaRoutes,
  ...messagingRoutes,
  ...moderationRoutes,
  ...profilesRoutes,
  ...programsRoutes,
  ...trackerRoutes,
};
