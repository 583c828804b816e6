import type { SearchFilters } from '@/api/generated';
import { Chip, ChipRow } from '@/components/ui';
import { useCatalog } from '@/hooks/profiles/useCatalog';

import { changeFilters, listActiveFilters, TRACK_LABELS } from './filters';

interface ActiveFilterChipsProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

/** A removable chip for each set filter, followed by shortcuts to the most common unset ones. */
export function ActiveFilterChips({ filters, onChange }: ActiveFilterChipsProps) {
  const { data: catalog } = useCatalog();
  const applyChange = (change: SearchFilters) => onChange(changeFilters(filters, change));

  return (
    <ChipRow isScrollable>
      {listActiveFilters(filters, catalog).map(({ label, removal }) => (
        <Chip key={JSON.stringify(removal)} label={label} onRemove={() => applyChange(removal)} />
      ))}
      {!filters.track && !filters.discipline && (
        <>
          <Chip label={TRACK_LABELS.athlete} onPress={() => applyChange({ track: 'athlete' })} />
          <Chip label={TRACK_LABELS.creative} onPress={() => applyChange({ track: 'creative' })} />
        </>
      )}
      {!filters.hasVideo && (
        <Chip label="Has video" onPress={() => applyChange({ hasVideo: true })} />
      )}
    </ChipRow>
  );
}
