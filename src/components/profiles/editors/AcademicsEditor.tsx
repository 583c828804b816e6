import { FieldArray, useField } from 'formik';
import { View } from 'react-native';

import { updateAcademicsSection } from '@/api/generated';
import { zExamScoreInput } from '@/api/generated/zod.gen';
import {
  Chip,
  ChipRow,
  FormSelectField,
  FormTextField,
  IconButton,
  SectionHeader,
} from '@/components/ui';
import { useIsReadOnly } from '@/hooks/profiles/useProfile';
import { useSectionForm } from '@/hooks/profiles/useSectionForm';
import { academicsSchema } from '@/services/profiles/sectionSchemas';
import { formatGpa } from '@/utils/numbers';
import { getMaxLength } from '@/utils/textSchemas';

import { FormEditorScreen } from './FormEditorScreen';
import type { EditorProps } from './types';

const SCALE_OPTIONS = [
  { value: 4, label: '4.0' },
  { value: 5, label: '5.0' },
];
const COMMON_TESTS = ['SAT', 'ACT', 'PSAT'];

interface TestScoreValues {
  name: string;
  score: string;
}

export function AcademicsEditor({ title, profile, catalog, focus }: EditorProps) {
  const isReadOnly = useIsReadOnly(profile);
  const { gpa, gpaScale, testScores } = profile.sections.academics;
  const state = useSectionForm({
    profile,
    section: 'academics',
    schema: academicsSchema,
    savedValues: {
      gpa: gpa === null ? '' : formatGpa(gpa),
      gpaScale,
      testScores: testScores.map(({ name, score }) => ({ name, score: String(score) })),
    },
    request: updateAcademicsSection,
  });

  return (
    <FormEditorScreen title={title} profile={profile} section="academics" state={state}>
      <View className="flex-row gap-3">
        <FormTextField
          name="gpa"
          label="GPA"
          placeholder="3.50"
          keyboardType="decimal-pad"
          autoFocus={focus === 'gpa'}
          editable={!isReadOnly}
          className="flex-1"
        />
        <FormSelectField
          name="gpaScale"
          label="Scale"
          options={SCALE_OPTIONS}
          isDisabled={isReadOnly}
          className="w-28"
        />
      </View>
      <TestScoreFields isReadOnly={isReadOnly} maxCount={catalog.limits.testScoreCount} />
    </FormEditorScreen>
  );
}

function TestScoreFields({ isReadOnly, maxCount }: { isReadOnly: boolean; maxCount: number }) {
  const [{ value: scores }] = useField<TestScoreValues[]>('testScores');
  const suggestedTests = COMMON_TESTS.filter((test) => scores.every(({ name }) => name !== test));

  return (
    <FieldArray name="testScores">
      {({ push, remove }) => (
        <View className="gap-3 pt-2">
          <SectionHeader title="Test scores" subtitle="Optional. Add the ones you’re proud of." />
          {scores.map(({ name }, index) => (
            <View key={index} className="flex-row items-start gap-2">
              <FormTextField
                name={`testScores.${index}.name`}
                label={`Test ${index + 1}`}
                placeholder="Test"
                isLabelHidden
                maxLength={getMaxLength(zExamScoreInput.shape.name)}
                editable={!isReadOnly}
                className="flex-1"
              />
              <FormTextField
                name={`testScores.${index}.score`}
                label={`${name || 'Test'} score`}
                placeholder="Score"
                isLabelHidden
                keyboardType="number-pad"
                editable={!isReadOnly}
                className="w-24"
              />
              {!isReadOnly && (
                <IconButton
                  icon="trash-outline"
                  label={`Remove ${name || 'test'}`}
                  shape="square"
                  onPress={() => remove(index)}
                />
              )}
            </View>
          ))}
          {!isReadOnly && scores.length < maxCount && (
            <ChipRow>
              {[...suggestedTests, ''].map((name) => (
                <Chip
                  key={name}
                  icon="add"
                  label={name || 'Another test'}
                  accessibilityLabel={`Add ${name || 'another test'}`}
                  onPress={() => push({ name, score: '' })}
                />
              ))}
            </ChipRow>
          )}
        </View>
      )}
    </FieldArray>
  );
}
