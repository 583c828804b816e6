import type { ProfileDetail, SectionName, Track } from '@/api/generated';

/** A track's performance section: stats for athletes, credits for creatives. */
const PERFORMANCE_SECTIONS = { athlete: 'stats', creative: 'credits' } as const satisfies Record<
  Track,
  SectionName
>;

/** After a change of track, the other track's section stays listed until it is emptied. */
export function listSectionNames({ sections }: ProfileDetail): SectionName[] {
  const performanceSections = Object.values(PERFORMANCE_SECTIONS).filter(
    (name) => name === PERFORMANCE_SECTIONS[sections.basics.track] || sections[name].items.length,
  );
  return ['basics', 'academics', ...performanceSections, 'media', 'awards', 'schedule', 'bio'];
}

/** Groups `items` by title, in the order in which each title first appears. */
export function groupItems<Item>(
  items: readonly Item[],
  getTitle: (item: Item) => string,
): { title: string; items: Item[] }[] {
  const titles = [...new Set(items.map(getTitle))];
  return titles.map((title) => ({
    title,
    items: items.filter((item) => getTitle(item) === title),
  }));
}
