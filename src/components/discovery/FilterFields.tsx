import { View } from 'react-native';

import type { Catalog, SearchFilters } from '@/api/generated';
import { zTeamCategory, zTrack } from '@/api/generated/zod.gen';
import { TEAM_CATEGORY_LABELS } from '@/components/profiles/labels';
import {
  Chip,
  ChipGroup,
  ChipRow,
  SegmentedControl,
  SelectField,
  SwitchRow,
} from '@/components/ui';

import { formatMinGpa, TRACK_LABELS } from './filters';

const PAST_CLASS_COUNT = 2;
const TRACK_OPTIONS = [
  { value: 'all', label: 'Everyone' } as const,
  ...zTrack.options.map((value) => ({ value, label: TRACK_LABELS[value] })),
];
const TEAM_CATEGORY_OPTIONS = zTeamCategory.options.map((value) => ({
  value,
  label: TEAM_CATEGORY_LABELS[value],
}));
const GPA_OPTIONS = [2, 2.3, 2.5, 3, 3.3, 3.5, 3.8, 4].map((value) => ({
  value,
  label: formatMinGpa(value),
}));

interface FilterFieldsProps {
  catalog: Catalog;
  filters: SearchFilters;
  onChange: (change: SearchFilters) => void;
}

export function FilterFields(props: FilterFieldsProps) {
  const { filters, onChange } = props;
  return (
    <>
      <SegmentedControl
        options={TRACK_OPTIONS}
        value={filters.track ?? 'all'}
        onChange={(track) => onChange({ track: track === 'all' ? null : track })}
      />
      <DisciplineFields {...props} />
      <GradYearFields {...props} />
      <ChipGroup
        label="Minimum GPA"
        hint="Other scales are converted to 4.0."
        options={GPA_OPTIONS}
        values={filters.minGpa ? [filters.minGpa] : []}
        maxCount={1}
        onChange={([minGpa]) => onChange({ minGpa })}
      />
      <LocationFields {...props} />
      <SwitchRow
        label="Has video"
        description="Only students with film to watch"
        isOn={Boolean(filters.hasVideo)}
        onChange={(hasVideo) => onChange({ hasVideo })}
      />
    </>
  );
}

function DisciplineFields({ catalog, filters, onChange }: FilterFieldsProps) {
  const trackDisciplines = catalog.disciplines.filter(
    ({ track }) => !filters.track || track === filters.track,
  );
  const discipline = trackDisciplines.find(({ code }) => code === filters.discipline);
  const positions =
    discipline?.positions ??
    [...new Set(trackDisciplines.flatMap((entry) => entry.positions))].sort();

  return (
    <>
      <SelectField
        label="Sport or discipline"
        placeholder="Any"
        options={trackDisciplines.map(({ code, label, track }) => ({
          value: code,
          label,
          group: TRACK_LABELS[track],
        }))}
        value={filters.discipline}
        onChange={(code) => onChange({ discipline: code })}
        onClear={() => onChange({ discipline: null })}
      />
      {positions.length > 0 && (
        <SelectField
          label="Position or focus"
          placeholder="Any"
          options={positions.map((label) => ({ value: label, label }))}
          value={filters.positionOrFocus}
          onChange={(positionOrFocus) => onChange({ positionOrFocus })}
          onClear={() => onChange({ positionOrFocus: null })}
        />
      )}
      {(discipline?.track ?? filters.track) !== 'creative' && (
        <ChipGroup
          label="Team"
          options={TEAM_CATEGORY_OPTIONS}
          values={filters.teamCategory ? [filters.teamCategory] : []}
          maxCount={1}
          onChange={([teamCategory]) => onChange({ teamCategory })}
        />
      )}
    </>
  );
}

function GradYearFields({ catalog, filters, onChange }: FilterFieldsProps) {
  const firstYear = new Date().getFullYear() - PAST_CLASS_COUNT;
  const options = Array.from(
    { length: PAST_CLASS_COUNT + catalog.limits.maxYearsToGraduation + 1 },
    (_, index) => ({ value: firstYear + index, label: String(firstYear + index) }),
  );

  return (
    <View className="flex-row gap-3">
      <SelectField
        label="From class"
        placeholder="Any"
        className="flex-1"
        options={options}
        value={filters.minGradYear}
        onChange={(minGradYear) => onChange({ minGradYear })}
        onClear={() => onChange({ minGradYear: null })}
      />
      <SelectField
        label="To class"
        placeholder="Any"
        className="flex-1"
        options={options}
        value={filters.maxGradYear}
        onChange={(maxGradYear) => onChange({ maxGradYear })}
        onClear={() => onChange({ maxGradYear: null })}
      />
    </View>
  );
}

function LocationFields({ catalog, filters, onChange }: FilterFieldsProps) {
  const stateCodes = filters.state ?? [];
  const selectedStates = catalog.states.filter(({ code }) => stateCodes.includes(code));

  return (
    <>
      <SelectField
        label="Region"
        placeholder="Anywhere"
        options={catalog.regions.map(({ code, label }) => ({ value: code, label }))}
        value={filters.region}
        onChange={(region) => onChange({ region })}
        onClear={() => onChange({ region: null })}
      />
      <View className="gap-1.5">
        <SelectField
          label="States"
          placeholder="Add a state"
          options={catalog.states
            .filter(({ code }) => !stateCodes.includes(code))
            .map(({ code, label }) => ({ value: code, label }))}
          value={null}
          onChange={(code: string) => onChange({ state: [...stateCodes, code] })}
        />
        <ChipRow>
          {selectedStates.map(({ code, label }) => (
            <Chip
              key={code}
              label={label}
              onRemove={() => onChange({ state: stateCodes.filter((other) => other !== code) })}
            />
          ))}
        </ChipRow>
      </View>
    </>
  );
}
