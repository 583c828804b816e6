import type { ImportRow, RosterRowInput } from '@/api/generated';
import { Banner, FormDateField, FormSheet, FormTextField } from '@/components/ui';
import { useZodForm } from '@/hooks/useZodForm';
import { describeRowError } from '@/services/programs/importErrors';

import { DisciplineSelect, GradYearSelect } from './RosterSelectFields';
import {
  buildFormValues,
  MAX_ROSTER_TEXT_LENGTH,
  studentDetailsSchema,
  type StudentDetails,
} from './studentDetailsForm';

export type RowVerdict = Pick<ImportRow, 'errors'> & Partial<Pick<ImportRow, 'duplicateRowNumber'>>;

const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

interface StudentDetailsSheetProps {
  title: string;
  student: StudentDetails;
  /** Why the details need a change. */
  problem?: string;
  submitLabel: string;
  /** Resolves to the server's verdict. The sheet closes unless that holds errors. */
  onSubmit: (details: RosterRowInput) => Promise<RowVerdict | undefined>;
  onClose: () => void;
}

/** Edits an import row or an invitation. Mount it to show it. */
export function StudentDetailsSheet({
  title,
  student,
  problem,
  submitLabel,
  onSubmit,
  onClose,
}: StudentDetailsSheetProps) {
  const form = useZodForm({
    schema: studentDetailsSchema,
    initialValues: buildFormValues(student),
    async onSubmit(details, { setFieldError }) {
      const verdict = await onSubmit(details);
      if (!verdict?.errors.length) return onClose();
      for (const error of verdict.errors) {
        setFieldError(error.field, describeRowError(error, { ...verdict, name: details.name }));
      }
    },
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={title}
      form={form}
      submitLabel={submitLabel}
      error={form.submitError}
    >
      {problem ? <Banner tone="warning" message={problem} /> : null}
      <FormTextField
        name="name"
        label="Name"
        autoCapitalize="words"
        maxLength={MAX_ROSTER_TEXT_LENGTH}
      />
      <FormTextField name="email" label="Student email" {...EMAIL_INPUT_PROPS} />
      <FormTextField
        name="parentEmail"
        label="Parent email"
        hint="Under 13, the invite always goes to the parent."
        {...EMAIL_INPUT_PROPS}
      />
      <FormDateField name="birthDate" label="Birth date" maximumDate={new Date()} isOptional />
      <GradYearSelect
        name="gradYear"
        // An imported year outside the options stays visible until it is replaced or cleared.
        placeholder={form.values.gradYear?.toString()}
        onClear={() => void form.setFieldValue('gradYear', null)}
      />
      <DisciplineSelect name="discipline" />
      <FormTextField
        name="team"
        label="Team or ensemble"
        isOptional
        maxLength={MAX_ROSTER_TEXT_LENGTH}
      />
    </FormSheet>
  );
}
