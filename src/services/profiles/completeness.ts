import type { CompletenessItem, ProfileDetail, SectionName, Track } from '@/api/generated';

export interface MissingItem {
  item: CompletenessItem;
  label: string;
  section: SectionName;
}

type Targets = Record<CompletenessItem, Omit<MissingItem, 'item'>>;

const ATHLETE_TARGETS: Targets = {
  featured_media: { label: 'Featured clip', section: 'media' },
  discipline: { label: 'Sport', section: 'basics' },
  grad_year: { label: 'Grad year', section: 'basics' },
  position_or_focus: { label: 'Position', section: 'basics' },
  location: { label: 'Location', section: 'basics' },
  gpa: { label: 'GPA', section: 'academics' },
  bio: { label: 'Bio', section: 'bio' },
  award_or_credit: { label: 'Award', section: 'awards' },
};

const TARGETS_BY_TRACK: Record<Track, Targets> = {
  athlete: ATHLETE_TARGETS,
  creative: {
    ...ATHLETE_TARGETS,
    featured_media: { label: 'Featured work', section: 'media' },
    discipline: { label: 'Discipline', section: 'basics' },
    position_or_focus: { label: 'Focus', section: 'basics' },
    award_or_credit: { label: 'Credit', section: 'credits' },
  },
};

const COUNT_WORDS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight'];

/** Each item that the profile lacks, with the section in which to add it. */
export function listMissingItems(profile: ProfileDetail): MissingItem[] {
  const targets = TARGETS_BY_TRACK[profile.sections.basics.track];
  return profile.completeness.missingItems.map((item) => ({ item, ...targets[item] }));
}

export function describeCompleteness({ completeness }: ProfileDetail): string {
  const missingCount = completeness.missingItems.length;
  if (missingCount === 0) return 'Recruiter-ready. Keep it fresh!';
  const steps = missingCount === 1 ? 'step' : 'steps';
  return `${COUNT_WORDS[missingCount - 1]} ${steps} from recruiter-ready`;
}
