import type { FakeRoutes } from '../http';

export interface MediaState {}

export function createMediaState(): MediaState {
  return {};
}

export const mediaRoutes: FakeRoutes = {};
