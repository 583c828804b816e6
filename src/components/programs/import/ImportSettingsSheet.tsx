import { View } from 'react-native';
import { z } from 'zod';

import type { ColumnKind, ImportResult, RowField } from '@/api/generated';
import { zDateOrder, zRosterRowInput, zTrack } from '@/api/generated/zod.gen';
import {
  FormSelectField,
  FormSheet,
  FormTextField,
  Icon,
  SectionHeader,
  Text,
} from '@/components/ui';
import type { ImportOptions } from '@/hooks/programs/useRosterImport';
import { useZodForm } from '@/hooks/useZodForm';
import { formatCount } from '@/utils/numbers';

import { DisciplineSelect, GradYearSelect } from '../RosterSelectFields';
import { MAX_ROSTER_TEXT_LENGTH } from '../studentDetailsForm';

const COLUMN_LABELS: Record<ColumnKind, string> = {
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  email: 'Student email',
  parentEmail: 'Parent email',
  gradYear: 'Grad year',
  grade: 'Grade',
  birthDate: 'Birth date',
  track: 'Track',
  discipline: 'Sport or art',
  team: 'Team',
};
const TRACK_OPTIONS = [
  { value: 'athlete', label: 'Invite as “Other sport”' },
  { value: 'creative', label: 'Invite as “Other art”' },
];
const DATE_ORDER_OPTIONS = [
  { value: 'monthFirst', label: 'Month first: 4/2 is April 2' },
  { value: 'dayFirst', label: 'Day first: 4/2 is February 4' },
];

function buildSchema(missingColumns: RowField[]) {
  return z.object({
    defaultDiscipline: z
      .string()
      .optional()
      .refine((code) => code || !missingColumns.includes('discipline'), 'Choose a sport or art.'),
    defaultGradYear: zRosterRowInput.shape.gradYear.refine(
      (year) => year || !missingColumns.includes('gradYear'),
      'Choose a grad year.',
    ),
    defaultTeam: z.string().trim(),
    defaultTrack: zTrack.optional(),
    dateOrder: zDateOrder.optional(),
  });
}

interface ImportSettingsSheetProps {
  /** Undefined while a missing column keeps the file from being read. */
  result: ImportResult | undefined;
  missingColumns: RowField[];
  options: ImportOptions;
  onSave: (options: ImportOptions) => void;
  onClose: () => void;
}

/** Mount it to show it. */
export function ImportSettingsSheet({
  result,
  missingColumns,
  options,
  onSave,
  onClose,
}: ImportSettingsSheetProps) {
  const form = useZodForm({
    schema: buildSchema(missingColumns),
    // Formik marks a field as touched on submit only if its key is present.
    initialValues: {
      defaultDiscipline: undefined,
      defaultGradYear: undefined,
      defaultTeam: '',
      ...options,
    },
    async onSubmit(values) {
      onSave(values);
      onClose();
    },
  });
  const bindClear = (name: keyof ImportOptions) => () => void form.setFieldValue(name, undefined);

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title="Columns and defaults"
      form={form}
      submitLabel="Apply"
    >
      {result && <MatchedColumns result={result} />}
      <SectionHeader title="Defaults" subtitle="For a missing column or an empty cell." />
      <DisciplineSelect
        name="defaultDiscipline"
        placeholder="None"
        onClear={bindClear('defaultDiscipline')}
      />
      <GradYearSelect
        name="defaultGradYear"
        placeholder="None"
        onClear={bindClear('defaultGradYear')}
      />
      <FormTextField
        name="defaultTeam"
        label="Team or ensemble"
        placeholder="None"
        maxLength={MAX_ROSTER_TEXT_LENGTH}
      />
      {result && (
        <>
          <FormSelectField
            name="defaultTrack"
            label="A sport or art that we don’t list"
            placeholder="Flag the row"
            options={TRACK_OPTIONS}
            onClear={bindClear('defaultTrack')}
          />
          <FormSelectField
            name="dateOrder"
            label="Birth dates"
            placeholder="Detect from the file"
            options={DATE_ORDER_OPTIONS}
            onClear={bindClear('dateOrder')}
          />
        </>
      )}
    </FormSheet>
  );
}

function MatchedColumns({ result }: { result: ImportResult }) {
  return (
    <View className="gap-2 rounded-poster bg-background p-4">
      {result.columns.map(({ header, kind }, index) => (
        <View key={index} accessible className="flex-row items-center gap-3">
          <Text color="textMuted" numberOfLines={1} className="flex-1">
            {header}
          </Text>
          <Icon name="arrow-forward" size={14} color="success" />
          <Text variant="bodyMedium" className="flex-1">
            {COLUMN_LABELS[kind]}
          </Text>
        </View>
      ))}
      {result.ignoredColumnCount > 0 && (
        <Text variant="caption" color="textMuted" className="pt-1">
          {`We skip ${formatCount(result.ignoredColumnCount, 'other column')} and keep none of that data.`}
        </Text>
      )}
    </View>
  );
}
