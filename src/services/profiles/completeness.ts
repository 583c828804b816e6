import type { CompletenessItem, ProfileDetail, SectionName, Track } from '@/api/generated';

export interface MissingItem {
  item: CompletenessItem;
  label: string;
  /** Completes "Add …". */
  phrase: string;
  section: SectionName;
}

type Targets = Record<CompletenessItem, Omit<MissingItem, 'item'>>;

const ATHLETE_TARGETS: Targets = {
  featured_media: { label: 'Featured clip', phrase: 'a featured clip', section: 'media' },
  discipline: { label: 'Sport', phrase: 'a sport', section: 'basics' },
  grad_year: { label: 'Grad year', phrase: 'a grad year', section: 'basics' },
  position_or_focus: { label: 'Position', phrase: 'a position', section: 'basics' },
  location: { label: 'Location', phrase: 'a location', section: 'basics' },
  gpa: { label: 'GPA', phrase: 'a GPA', section: 'academics' },
  bio: { label: 'Bio', phrase: 'a short bio', section: 'bio' },
  award_or_credit: { label: 'Award', phrase: 'an award', section: 'awards' },
};

const TARGETS_BY_TRACK: Record<Track, Targets> = {
  athlete: ATHLETE_TARGETS,
  creative: {
    ...ATHLETE_TARGETS,
    featured_media: { label: 'Featured work', phrase: 'a featured piece', section: 'media' },
    discipline: { label: 'Discipline', phrase: 'a discipline', section: 'basics' },
    position_or_focus: { label: 'Focus', phrase: 'a focus', section: 'basics' },
    award_or_credit: { label: 'Credit', phrase: 'a credit', section: 'credits' },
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
