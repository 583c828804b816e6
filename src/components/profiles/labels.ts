import type { Catalog, TeamCategory, Track, Visibility } from '@/api/generated';
import type { IconName, SelectOption } from '@/components/ui';
import type { ColorName } from '@/theme';

export const READ_ONLY_OFFLINE_MESSAGE =
  'You’re offline. This is the last saved copy, so it can’t be edited.';

export const TRACK_LABELS: Record<Track, { group: string; discipline: string; position: string }> =
  {
    athlete: { group: 'Sports', discipline: 'Sport', position: 'Position' },
    creative: { group: 'Arts', discipline: 'Discipline', position: 'Focus' },
  };

export const TEAM_CATEGORY_LABELS: Record<TeamCategory, string> = {
  womens: 'Women’s',
  mens: 'Men’s',
  open: 'Open',
};

interface VisibilityLabels {
  title: string;
  /** The current state, short enough for a chip. */
  status: string;
  description: string;
  icon: IconName;
  color: ColorName;
}

export const VISIBILITY_LABELS: Record<Visibility, VisibilityLabels> = {
  private: {
    title: 'Private',
    status: 'Private',
    description: 'Only your family sees it. Programs you join see just the name.',
    icon: 'lock-closed',
    color: 'iconMuted',
  },
  program: {
    title: 'Program only',
    status: 'Program only',
    description: 'Leaders of the teams and programs you join can see it too.',
    icon: 'people',
    color: 'info',
  },
  recruiters: {
    title: 'Verified recruiters',
    status: 'Recruiters can find you',
    description: 'Coaches and directors we’ve checked can find it and ask to talk.',
    icon: 'eye',
    color: 'success',
  },
};

/** The disciplines of `track`, or of both tracks under their headings. */
export function listDisciplineOptions(
  catalog: Catalog,
  track?: Track | null,
): SelectOption<string>[] {
  return catalog.disciplines
    .filter((discipline) => !track || discipline.track === track)
    .map((discipline) => ({
      value: discipline.code,
      label: discipline.label,
      group: track ? undefined : TRACK_LABELS[discipline.track].group,
    }));
}
