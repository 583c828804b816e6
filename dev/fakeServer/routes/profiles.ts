import type { CompletenessItem, Completeness, ProfileDetail } from '@/api/generated';
import {
  zAcademicsUpdate,
  zAwardsUpdate,
  zBasicsUpdate,
  zBioUpdate,
  zCreditsUpdate,
  zCompletenessItem,
  zMediaSectionUpdate,
  zScheduleUpdate,
  zSectionName,
  zStatsUpdate,
} from '@/api/generated/zod.gen';

import { FakeApiError, parseInput, type AuthenticatedRequest, type FakeRoutes } from '../http';

const MAX_YEARS_TO_GRADUATION = 6;

const UPDATE_SCHEMAS = {
  basics: zBasicsUpdate,
  academics: zAcademicsUpdate,
  stats: zStatsUpdate,
  credits: zCreditsUpdate,
  media: zMediaSectionUpdate.transform(({ version, items }) => ({
    version,
    items: items.map((link) => ({ ...link, host: new URL(link.url).hostname })),
  })),
  awards: zAwardsUpdate,
  schedule: zScheduleUpdate,
  bio: zBioUpdate,
};

export interface ProfilesState {
  profilesById: Map<string, ProfileDetail>;
}

export function createProfilesState(): ProfilesState {
  return { profilesById: new Map() };
}

export function computeCompleteness({
  sections: { basics, academics, bio, awards, credits },
  featuredMedia,
}: Pick<ProfileDetail, 'sections' | 'featuredMedia'>): Completeness {
  const isFilled: Record<CompletenessItem, boolean> = {
    featured_media: Boolean(featuredMedia?.featured),
    discipline: basics.discipline !== '',
    grad_year: basics.gradYear !== null,
    position_or_focus: basics.positionOrFocus.length > 0,
    location: Boolean(basics.city && basics.state),
    gpa: academics.gpa !== null,
    bio: bio.bio.trim() !== '',
    award_or_credit: awards.items.length + credits.items.length > 0,
  };
  const missingItems = zCompletenessItem.options.filter((item) => !isFilled[item]);
  const totalCount = zCompletenessItem.options.length;
  const filledCount = totalCount - missingItems.length;
  const percent = Math.floor((100 * filledCount) / totalCount);
  return { percent, filledCount, totalCount, missingItems };
}

function requireFamilyProfile({ params, state, user }: AuthenticatedRequest): ProfileDetail {
  const profile = state.profiles.profilesById.get(params.id);
  const isLinked = user.students.some(({ profileId }) => profileId === params.id);
  if (!profile || !isLinked) throw new FakeApiError(404, 'not_found');
  return profile;
}

function validateGradYear(gradYear: number | null | undefined, profile: ProfileDetail): void {
  if (typeof gradYear !== 'number' || gradYear === profile.sections.basics.gradYear) return;
  const yearsToGraduation = gradYear - new Date().getFullYear();
  if (yearsToGraduation < 0 || yearsToGraduation > MAX_YEARS_TO_GRADUATION) {
    const code = 'grad_year_out_of_range';
    throw new FakeApiError(422, code, { fields: { gradYear: code } });
  }
}

export const profilesRoutes: FakeRoutes = {
  'GET /profiles/:id/sections/:name': (request) =>
    requireFamilyProfile(request).sections[parseInput(zSectionName, request.params.name)],

  'PATCH /profiles/:id/sections/:name': (request): ProfileDetail => {
    const name = parseInput(zSectionName, request.params.name);
    const update = parseInput<{ version: number }>(UPDATE_SCHEMAS[name], request.body);
    const profile = requireFamilyProfile(request);
    if (!profile.canEdit) throw new FakeApiError(403, 'read_only_access');

    const section = profile.sections[name];
    if (update.version !== section.version) throw new FakeApiError(409, 'stale_section');
    if (name === 'basics') validateGradYear(zBasicsUpdate.parse(update).gradYear, profile);

    Object.assign(section, update, { version: section.version + 1 });
    profile.completeness = computeCompleteness(profile);
    return profile;
  },
};
