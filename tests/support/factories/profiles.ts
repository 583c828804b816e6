import { randomUUID } from 'node:crypto';

import type {
  Catalog,
  ManagedStudent,
  ProfileDetail,
  ProfileSections,
  ProfileView,
} from '@/api/generated';
import { zSectionName } from '@/api/generated/zod.gen';
import { FakeApiError, type FakeServer } from '@dev/fakeServer';
import { computeCompleteness } from '@dev/fakeServer/routes/profiles';

import { MEGABYTE } from './media';

export const CATALOG: Catalog = {
  disciplines: [
    {
      code: 'soccer',
      label: 'Soccer',
      track: 'athlete',
      icon: 'football',
      positions: ['Goalkeeper', 'Defender', 'Midfielder', 'Forward'],
      stats: [
        { label: 'Goals', unit: null, example: '12' },
        { label: 'Save rate', unit: '%', example: '82' },
      ],
      primaryMediaKind: 'video',
    },
    {
      code: 'musical_theatre',
      label: 'Musical theatre',
      track: 'creative',
      icon: 'mic',
      positions: ['Soprano', 'Tenor', 'Tap'],
      stats: [],
      primaryMediaKind: 'video',
    },
  ],
  states: [
    { code: 'OH', label: 'Ohio' },
    { code: 'TX', label: 'Texas' },
  ],
  regions: [
    { code: 'midwest', label: 'Midwest', stateCodes: ['OH'] },
    { code: 'southwest', label: 'Southwest', stateCodes: ['TX'] },
  ],
  limits: {
    maxYearsToGraduation: 6,
    videoBytes: 500 * MEGABYTE,
    videoDurationSec: 600,
    audioBytes: 100 * MEGABYTE,
    imageBytes: 20 * MEGABYTE,
    imagePixels: 120_000_000,
    documentBytes: 20 * MEGABYTE,
    mediaItemCount: 40,
    sectionRowCount: 200,
    positionCount: 5,
    testScoreCount: 20,
    featuredStatCount: 3,
    filmLinkCount: 5,
    customTaskCount: 500,
    dailyRequestCount: 20,
    requestExpiryDays: 30,
    rosterFileBytes: 10 * MEGABYTE,
    rosterRowCount: 2000,
  },
};

export type SectionOverrides = { [Name in keyof ProfileSections]?: Partial<ProfileSections[Name]> };

function buildSections(student: ManagedStudent, overrides: SectionOverrides): ProfileSections {
  const { displayName, track, discipline, gradYear } = student;
  return {
    basics: {
      version: 0,
      displayName,
      track,
      discipline,
      gradYear,
      positionOrFocus: [],
      teamCategory: null,
      schoolName: '',
      city: '',
      state: null,
      ...overrides.basics,
    },
    academics: { version: 0, gpa: null, gpaScale: 4, testScores: [], ...overrides.academics },
    stats: { version: 0, items: [], ...overrides.stats },
    credits: { version: 0, items: [], ...overrides.credits },
    media: { version: 0, items: [], ...overrides.media },
    awards: { version: 0, items: [], ...overrides.awards },
    schedule: { version: 0, items: [], ...overrides.schedule },
    bio: { version: 0, bio: '', ...overrides.bio },
  };
}

export function buildProfile(
  student: ManagedStudent,
  overrides: SectionOverrides = {},
): ProfileDetail {
  const sections = buildSections(student, overrides);
  const discipline = CATALOG.disciplines.find(({ code }) => code === student.discipline);
  return {
    id: student.profileId,
    birthDate: '2010-04-02',
    isUnder13: student.isUnder13,
    visibility: student.visibility,
    consentTexts: student.isUnder13
      ? [
          { visibility: 'program', text: 'I agree that leaders may see it.' },
          { visibility: 'recruiters', text: 'I agree that recruiters may see it.' },
        ]
      : [],
    canEdit: student.canEdit,
    canChangeVisibility: student.canDecide,
    canChangeBirthDate: false,
    disciplineLabel: discipline?.label ?? 'Other sport',
    disciplineIcon: discipline?.icon ?? 'trophy',
    location: '',
    photo: null,
    featuredMedia: null,
    readyMediaCount: 0,
    completeness: computeCompleteness({ sections, featuredMedia: null }),
    sections,
    prompts: zSectionName.options.map((section) => ({
      section,
      headline: `Advice on ${section}`,
      tips: [`First ${section} tip`, `Second ${section} tip`],
      example: `An example of ${section}`,
    })),
  };
}

/** Stores a profile for `student` and returns the stored object, which later saves change. */
export function addProfile(
  server: FakeServer,
  student: ManagedStudent,
  overrides?: SectionOverrides,
): ProfileDetail {
  const profile = buildProfile(student, overrides);
  server.state.profiles.profilesById.set(profile.id, profile);
  return profile;
}

export function buildProfileView(fields: Partial<ProfileView> = {}): ProfileView {
  return {
    id: randomUUID(),
    displayName: 'Maya Torres',
    track: 'athlete',
    discipline: 'soccer',
    disciplineLabel: 'Soccer',
    disciplineIcon: 'football',
    positionOrFocus: ['Midfielder'],
    teamCategory: null,
    gradYear: 2028,
    schoolName: '',
    location: 'Austin, TX',
    bio: '',
    gpa: 3.8,
    gpaScale: 4,
    testScores: [],
    featuredStats: [],
    photo: null,
    featuredMedia: null,
    media: [],
    filmLinks: [],
    statLines: [],
    credits: [],
    awards: [],
    upcomingEvents: [],
    updatedAt: '2027-01-11T18:00:00Z',
    ...fields,
  };
}

/** Serves the catalog, and an empty profile for any known student who has none stored. */
export function stubProfileRoutes(server: FakeServer): void {
  server.stub('GET /catalog', () => CATALOG);
  server.stub('GET /profiles/:id', ({ params, state }) => {
    const student = [...state.accounts.users.values()]
      .flatMap(({ students }) => students)
      .find(({ profileId }) => profileId === params.id);
    if (!student) throw new FakeApiError(404, 'not_found');
    return state.profiles.profilesById.get(params.id) ?? addProfile(server, student);
  });
}
