import { useQueryClient } from '@tanstack/react-query';

import { updateBasicsSection } from '@/api/generated';
import { zBasicsUpdate } from '@/api/generated/zod.gen';
import { FormSelectField, FormTextField, SelectField } from '@/components/ui';
import { useRefreshCurrentUser } from '@/hooks/accounts/useCurrentUserQuery';
import { findDiscipline } from '@/hooks/profiles/useCatalog';
import { useIsReadOnly } from '@/hooks/profiles/useProfile';
import { useSectionForm } from '@/hooks/profiles/useSectionForm';
import { createBasicsSchema } from '@/services/profiles/sectionSchemas';
import { invalidateTasks } from '@/services/tracker/taskCache';
import { getMaxLength } from '@/utils/textSchemas';

import { listDisciplineOptions, TEAM_CATEGORY_LABELS, TRACK_LABELS } from '../labels';
import { StateField } from '../StateField';
import { BirthDateRow } from './BirthDateRow';
import { FormEditorScreen } from './FormEditorScreen';
import { PositionsField } from './PositionsField';
import type { EditorProps } from './types';

const TEAM_OPTIONS = Object.entries(TEAM_CATEGORY_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export function BasicsEditor({ title, profile, catalog, focus }: EditorProps) {
  const queryClient = useQueryClient();
  const refreshCurrentUser = useRefreshCurrentUser();
  const isReadOnly = useIsReadOnly(profile);
  const { basics } = profile.sections;

  const state = useSectionForm({
    profile,
    section: 'basics',
    schema: createBasicsSchema(profile, catalog),
    savedValues: { ...basics, gradYear: basics.gradYear?.toString() ?? '' },
    request: updateBasicsSection,
    onSaved() {
      // The server reseeds the tasks, and GET /me repeats the name, track and grad year.
      void invalidateTasks(queryClient, profile.id);
      void refreshCurrentUser();
    },
  });
  const { values, setValues } = state.form;

  function changeDiscipline(code: string) {
    const discipline = findDiscipline(catalog, code);
    if (!discipline || code === values.discipline) return;
    void setValues({
      ...values,
      discipline: code,
      track: discipline.track,
      positionOrFocus: values.positionOrFocus.filter((name) => discipline.positions.includes(name)),
    });
  }

  return (
    <FormEditorScreen title={title} profile={profile} section="basics" state={state}>
      <FormTextField
        name="displayName"
        label="Name"
        autoCapitalize="words"
        maxLength={getMaxLength(zBasicsUpdate.shape.displayName.unwrap())}
        editable={!isReadOnly}
      />
      <SelectField
        label="Sport or discipline"
        options={listDisciplineOptions(catalog)}
        value={values.discipline}
        onChange={changeDiscipline}
        isDisabled={isReadOnly}
      />
      <PositionsField
        name="positionOrFocus"
        label={TRACK_LABELS[values.track].position}
        suggestions={findDiscipline(catalog, values.discipline)?.positions ?? []}
        maxCount={catalog.limits.positionCount}
        isReadOnly={isReadOnly}
      />
      {values.track === 'athlete' && (
        <FormSelectField
          name="teamCategory"
          label="Team"
          options={TEAM_OPTIONS}
          isOptional
          isDisabled={isReadOnly}
          onClear={() => void setValues({ ...values, teamCategory: null })}
        />
      )}
      <FormTextField
        name="gradYear"
        label="Grad year"
        hint="The tracker’s plan follows this year."
        keyboardType="number-pad"
        maxLength={4}
        isOptional={profile.isUnder13}
        autoFocus={focus === 'grad_year'}
        editable={!isReadOnly}
      />
      <FormTextField
        name="schoolName"
        label="School"
        isOptional
        autoCapitalize="words"
        maxLength={getMaxLength(zBasicsUpdate.shape.schoolName.unwrap())}
        editable={!isReadOnly}
      />
      <FormTextField
        name="city"
        label="City"
        autoCapitalize="words"
        textContentType="addressCity"
        maxLength={getMaxLength(zBasicsUpdate.shape.city.unwrap())}
        autoFocus={focus === 'location'}
        editable={!isReadOnly}
      />
      <StateField name="state" isDisabled={isReadOnly} />
      <BirthDateRow profile={profile} />
    </FormEditorScreen>
  );
}
