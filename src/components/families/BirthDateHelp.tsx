import { useState } from 'react';
import { z } from 'zod';

import { Button, FormDateField, FormSheet, FormTextField, useToast } from '@/components/ui';
import { useSendReport } from '@/hooks/moderation/useSendReport';
import { useZodForm } from '@/hooks/useZodForm';
import { formatDate } from '@/utils/dates';

const MAX_EXPLANATION_LENGTH = 500;

const requestSchema = z.object({
  birthDate: z.iso.date('Choose your birth date.'),
  explanation: z.string().trim().min(1, 'Tell us what went wrong.'),
});

/** A student cannot change their own birth date, so this asks an admin through a report. */
export function BirthDateHelp({ profileId }: { profileId: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const toast = useToast();
  const sendReport = useSendReport();

  const form = useZodForm({
    schema: requestSchema,
    initialValues: { birthDate: null, explanation: '' },
    async onSubmit({ birthDate, explanation }, { resetForm }) {
      const reason = `Please correct my birth date to ${formatDate(birthDate)}.\n${explanation}`;
      await sendReport.mutateAsync({ targetType: 'profile', targetId: profileId, reason });
      toast.showSuccess('Sent. Our team will take a look.');
      resetForm();
      setIsOpen(false);
    },
  });

  return (
    <>
      <Button label="Wrong birth date?" variant="text" onPress={() => setIsOpen(true)} />
      <FormSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Fix your birth date"
        subtitle="A linked parent can change it right away. Or ask our team to review it."
        form={form}
        error={form.submitError}
        submitLabel="Ask for a review"
      >
        <FormDateField name="birthDate" label="Your birth date" maximumDate={new Date()} />
        <FormTextField
          name="explanation"
          label="What went wrong?"
          multiline
          maxLength={MAX_EXPLANATION_LENGTH}
        />
      </FormSheet>
    </>
  );
}
