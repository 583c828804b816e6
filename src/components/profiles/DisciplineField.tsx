import type { Track } from '@/api/generated';

import { CatalogSelectField } from './CatalogSelectField';
import { listDisciplineOptions, TRACK_LABELS } from './labels';

interface DisciplineFieldProps {
  name: string;
  /** Without a track, the picker lists the disciplines of both. */
  track?: Track | null;
  label?: string;
  isOptional?: boolean;
}

export function DisciplineField({ track, label, ...props }: DisciplineFieldProps) {
  return (
    <CatalogSelectField
      {...props}
      label={label ?? (track ? TRACK_LABELS[track].discipline : 'Sport or discipline')}
      getOptions={(catalog) => listDisciplineOptions(catalog, track)}
    />
  );
}
