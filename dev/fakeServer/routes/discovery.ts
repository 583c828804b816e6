import type { PageProfileCard, ProfileCard } from '@/api/generated';

import { FakeApiError, type FakeRoutes } from '../http';

const PAGE_SIZE = 20;

export interface DiscoveryState {
  /** The results of every search: the fake pages them and applies no filter. */
  cards: ProfileCard[];
}

export function createDiscoveryState(): DiscoveryState {
  return { cards: [] };
}

export const discoveryRoutes: FakeRoutes = {
  'GET /discover': ({ user, query, state }): PageProfileCard => {
    if (user.role !== 'recruiter') throw new FakeApiError(403, 'forbidden');
    if (user.membership?.status !== 'active') throw new FakeApiError(403, 'verification_pending');

    const { cards } = state.discovery;
    const start = Number(query.cursor ?? 0);
    const end = start + PAGE_SIZE;
    return { items: cards.slice(start, end), nextCursor: end < cards.length ? String(end) : null };
  },
};
