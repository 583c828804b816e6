import type { Catalog, SearchFilters, SearchSort, Track } from '@/api/generated';
import { zSearchFilters } from '@/api/generated/zod.gen';
import { TEAM_CATEGORY_LABELS } from '@/components/profiles/labels';
import { getMaxLength } from '@/utils/textSchemas';

export const TRACK_LABELS: Record<Track, string> = { athlete: 'Athletes', creative: 'Creatives' };

export const SORT_LABELS: Record<SearchSort, string> = {
  updated: 'Recently updated',
  gpa: 'Highest GPA',
};

const nameSchema = zSearchFilters.shape.name.unwrap().unwrap();
export const MIN_NAME_LENGTH = nameSchema.minLength ?? 1;
export const MAX_NAME_LENGTH = getMaxLength(nameSchema);

/** Returns the `name` filter for the search field's `text`, or null while it is too short. */
export function toNameFilter(text: string): string | null {
  const name = text.trim();
  return Array.from(name).length >= MIN_NAME_LENGTH ? name : null;
}

/** Drops unset filters, so that equal searches share one query key. */
export function compactFilters(filters: SearchFilters): SearchFilters {
  return Object.fromEntries(
    Object.entries(filters).filter(([, value]) => (Array.isArray(value) ? value.length : value)),
  );
}

/** Applies `change`, and clears or moves the filters that would contradict it. */
export function changeFilters(filters: SearchFilters, change: SearchFilters): SearchFilters {
  const next = { ...filters, ...change };
  if (next.track && next.track !== filters.track) {
    next.discipline = null;
    next.positionOrFocus = null;
  }
  if (next.track === 'creative') next.teamCategory = null;
  if (change.discipline !== undefined && change.discipline !== filters.discipline) {
    next.positionOrFocus = null;
    next.teamCategory = null;
  }
  if (next.minGradYear && next.maxGradYear && next.minGradYear > next.maxGradYear) {
    next.minGradYear = next.maxGradYear = change.minGradYear ?? change.maxGradYear;
  }
  return compactFilters(next);
}

export function formatMinGpa(minGpa: number): string {
  return `${minGpa.toFixed(1)}+`;
}

function formatGradYears({ minGradYear, maxGradYear }: SearchFilters): string | null {
  if (minGradYear && maxGradYear) {
    return minGradYear === maxGradYear ? String(minGradYear) : `${minGradYear}–${maxGradYear}`;
  }
  if (minGradYear) return `${minGradYear} or later`;
  return maxGradYear ? `${maxGradYear} or earlier` : null;
}

function findLabel(
  entries: { code: string; label: string }[] | undefined,
  code: string | null | undefined,
): string | undefined {
  return entries?.find((entry) => entry.code === code)?.label;
}

export interface ActiveFilter {
  label: string;
  /** The change that removes this filter. */
  removal: SearchFilters;
}

/** Lists the set filters in the user's words. Catalog filters are absent until it has loaded. */
export function listActiveFilters(
  filters: SearchFilters,
  catalog: Catalog | undefined,
): ActiveFilter[] {
  const { track, teamCategory, minGpa, state: states = [] } = filters;
  const candidates: [string | null | undefined, SearchFilters][] = [
    [filters.name && `“${filters.name}”`, { name: null }],
    [track && TRACK_LABELS[track], { track: null }],
    [findLabel(catalog?.disciplines, filters.discipline), { discipline: null }],
    [filters.positionOrFocus, { positionOrFocus: null }],
    [teamCategory && TEAM_CATEGORY_LABELS[teamCategory], { teamCategory: null }],
    [formatGradYears(filters), { minGradYear: null, maxGradYear: null }],
    [minGpa ? `GPA ${formatMinGpa(minGpa)}` : null, { minGpa: null }],
    [findLabel(catalog?.regions, filters.region), { region: null }],
    ...states.map((code): [string | undefined, SearchFilters] => [
      findLabel(catalog?.states, code),
      { state: states.filter((other) => other !== code) },
    ]),
    [filters.hasVideo ? 'Has video' : null, { hasVideo: null }],
  ];
  return candidates.flatMap(([label, removal]) => (label ? [{ label, removal }] : []));
}

/** "Soccer · 2028 · GPA 3.5+" */
export function describeFilters(filters: SearchFilters, catalog: Catalog | undefined): string {
  return listActiveFilters(filters, catalog)
    .map(({ label }) => label)
    .join(' · ');
}
