import { useFormikContext } from 'formik';
import { z } from 'zod';

import type { Catalog, Track } from '@/api/generated';
import { zNewProfile, zTrack } from '@/api/generated/zod.gen';
import { ChoiceGroup, FormDateField, FormTextField, type ChoiceOption } from '@/components/ui';
import { listGradYears } from '@/services/profiles/fieldSchemas';
import { createRequiredTextSchema, getMaxLength } from '@/utils/textSchemas';

import { CatalogSelectField } from './CatalogSelectField';
import { DisciplineField } from './DisciplineField';

/** The option for a class beyond the allowed range. The server accepts it only under 13. */
const LATER_GRAD_YEAR = 'later';

const TRACK_OPTIONS: ChoiceOption<Track>[] = [
  { value: 'athlete', title: 'Athlete', description: 'Film, stats and games', icon: 'trophy' },
  {
    value: 'creative',
    title: 'Creative',
    description: 'Stage, music, art, film and writing',
    icon: 'color-palette',
  },
];

export const newProfileSchema = z.object({
  displayName: createRequiredTextSchema(zNewProfile.shape.displayName, 'Enter a name.'),
  track: z.enum(zTrack.options, 'Choose athlete or creative.'),
  discipline: z.string('Choose one from the list.'),
  gradYear: z
    .union([z.number(), z.literal(LATER_GRAD_YEAR)], 'Choose a grad year.')
    .transform((year) => (year === LATER_GRAD_YEAR ? null : year)),
  birthDate: z.string('Choose a birth date.'),
});

export interface NewProfileValues {
  displayName: string;
  track: Track | null;
  discipline: string | null;
  gradYear: number | typeof LATER_GRAD_YEAR | null;
  birthDate: string | null;
}

export const emptyNewProfile: NewProfileValues = {
  displayName: '',
  track: null,
  discipline: null,
  gradYear: null,
  birthDate: null,
};

function listGradYearOptions({ limits }: Catalog) {
  const years = listGradYears(limits.maxYearsToGraduation);
  return [
    ...years.map((year) => ({ value: year, label: String(year) })),
    { value: LATER_GRAD_YEAR, label: `After ${Math.max(...years)}` },
  ];
}

/** The fields of `newProfileSchema`. `isForChild` words them for a parent. */
export function NewProfileFields({ isForChild = false }: { isForChild?: boolean }) {
  const { values, errors, touched, setValues } = useFormikContext<NewProfileValues>();

  function changeTrack(track: Track) {
    if (track !== values.track) void setValues({ ...values, track, discipline: null });
  }

  return (
    <>
      <FormTextField
        name="displayName"
        label={isForChild ? 'Student’s name' : 'Your name'}
        placeholder="First and last name"
        autoComplete={isForChild ? 'off' : 'name'}
        autoCapitalize="words"
        maxLength={getMaxLength(zNewProfile.shape.displayName)}
      />
      <ChoiceGroup
        label="Track"
        options={TRACK_OPTIONS}
        value={values.track}
        onChange={changeTrack}
        error={touched.track ? errors.track : undefined}
      />
      {values.track && <DisciplineField name="discipline" track={values.track} />}
      <CatalogSelectField
        name="gradYear"
        label="Grad year"
        hint="The year high school ends."
        getOptions={listGradYearOptions}
      />
      <FormDateField
        name="birthDate"
        label="Birth date"
        hint="Never shown to recruiters."
        maximumDate={new Date()}
      />
    </>
  );
}
