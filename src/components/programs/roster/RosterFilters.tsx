import { useState } from 'react';

import type { RosterSummary } from '@/api/generated';
import { ActionSheet, Chip, ChipRow, type IconName } from '@/components/ui';
import type { RosterQuery } from '@/hooks/programs/useRoster';

import { READINESS_LABELS } from './readiness';

export type RosterFilterValues = Pick<RosterQuery, 'team' | 'gradYear' | 'readiness' | 'inactive'>;

interface RosterFiltersProps {
  summary: RosterSummary;
  filters: RosterFilterValues;
  onChange: (filters: RosterFilterValues) => void;
}

export function RosterFilters({ summary, filters, onChange }: RosterFiltersProps) {
  return (
    <ChipRow isScrollable>
      {filters.readiness && (
        <Chip
          label={READINESS_LABELS[filters.readiness]}
          onRemove={() => onChange({ ...filters, readiness: undefined })}
        />
      )}
      <MenuChip
        label="Team"
        allLabel="All teams"
        icon="people"
        values={summary.teams}
        selectedValue={filters.team}
        onSelect={(team) => onChange({ ...filters, team })}
      />
      <MenuChip
        label="Class"
        allLabel="All classes"
        icon="school"
        values={summary.gradYears}
        selectedValue={filters.gradYear}
        onSelect={(gradYear) => onChange({ ...filters, gradYear })}
      />
      <Chip
        label={`Inactive ${summary.inactiveDayCount}+ days`}
        isSelected={Boolean(filters.inactive)}
        onPress={() => onChange({ ...filters, inactive: !filters.inactive })}
      />
    </ChipRow>
  );
}

interface MenuChipProps<Value> {
  label: string;
  allLabel: string;
  icon: IconName;
  values: Value[];
  selectedValue: Value | null | undefined;
  onSelect: (value: Value | undefined) => void;
}

function MenuChip<Value extends string | number>({
  label,
  allLabel,
  icon,
  values,
  selectedValue,
  onSelect,
}: MenuChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  if (values.length === 0 && !selectedValue) return null;

  return (
    <>
      <Chip
        label={String(selectedValue ?? label)}
        accessibilityLabel={selectedValue ? `${label}: ${selectedValue}` : label}
        isSelected={Boolean(selectedValue)}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        actions={[
          {
            label: allLabel,
            icon: 'apps',
            isSelected: !selectedValue,
            onPress: () => onSelect(undefined),
          },
          ...values.map((value) => ({
            label: String(value),
            icon,
            isSelected: value === selectedValue,
            onPress: () => onSelect(value),
          })),
        ]}
      />
    </>
  );
}
