import { randomUUID } from 'node:crypto';

import type { ProfileCard, SavedState } from '@/api/generated';

export function buildProfileCard(fields: Partial<ProfileCard> = {}): ProfileCard {
  return {
    id: randomUUID(),
    displayName: 'Maya Torres',
    track: 'athlete',
    discipline: 'soccer',
    disciplineLabel: 'Soccer',
    disciplineIcon: 'football',
    positionOrFocus: ['Midfielder'],
    gradYear: 2028,
    location: 'Austin, TX',
    gpa: 3.8,
    gpaScale: 4,
    hasVideo: false,
    featuredStats: [{ label: 'Assists', value: '14' }],
    poster: null,
    updatedAt: '2027-01-10T18:00:00Z',
    isViewed: false,
    hasUpdate: false,
    saved: null,
    ...fields,
  };
}

export function buildSavedState(fields: Partial<SavedState> = {}): SavedState {
  return { followed: false, note: '', status: 'watching', ...fields };
}
