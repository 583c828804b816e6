import { z } from 'zod';

import type { ApplicationResponse } from '@/api/generated';
import { MAX_TITLE_LENGTH } from '@/components/tracker/taskForm';
import { FormDateField, FormSheet, FormTextField } from '@/components/ui';
import { useOutreachMutations } from '@/hooks/outreach/useOutreach';
import { useSubmissionId } from '@/hooks/useSubmissionId';
import { useZodForm } from '@/hooks/useZodForm';

const deadlineSchema = z.object({
  title: z.string().trim().min(1, 'Say what is due.'),
  dueDate: z.string('Pick the date.'),
});

interface DeadlineSheetProps {
  profileId: string;
  application: ApplicationResponse;
  onClose: () => void;
}

export function DeadlineSheet({ profileId, application, onClose }: DeadlineSheetProps) {
  const { createDeadline } = useOutreachMutations(profileId);
  const submissionId = useSubmissionId();

  const form = useZodForm({
    schema: deadlineSchema,
    initialValues: { title: `${application.schoolName}: application`, dueDate: null },
    async onSubmit(values) {
      const path = { profile_id: profileId, application_id: application.id };
      await createDeadline.mutateAsync({
        path,
        body: { ...values, id: submissionId.getId(values) },
      });
      onClose();
    },
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title="New deadline"
      subtitle="It joins your tasks and your weekly reminder."
      form={form}
      submitLabel="Save deadline"
      error={form.submitError}
    >
      <FormTextField name="title" label="What is due" maxLength={MAX_TITLE_LENGTH} />
      <FormDateField name="dueDate" label="Due date" />
    </FormSheet>
  );
}
