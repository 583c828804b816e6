import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { z } from 'zod';

import type { ApplicationResponse } from '@/api/generated';
import { MAX_TITLE_LENGTH } from '@/components/tracker/taskForm';
import { FormDateField, FormSheet, FormTextField } from '@/components/ui';
import { useOutreachMutations } from '@/hooks/outreach/useOutreach';
import { useZodForm } from '@/hooks/useZodForm';

const deadlineSchema = z.object({
  title: z.string().trim().min(1, 'Say what is due.'),
  dueDate: z.string('Pick the date.'),
});

interface DeadlineSheetProps {
  profileId: string;
  application: ApplicationResponse;
  isOpen: boolean;
  onClose: () => void;
}

export function DeadlineSheet({ profileId, application, isOpen, onClose }: DeadlineSheetProps) {
  const { createDeadline } = useOutreachMutations(profileId);
  const [taskId, setTaskId] = useState(randomUUID);

  function handleClose() {
    setTaskId(randomUUID());
    onClose();
  }

  const form = useZodForm({
    schema: deadlineSchema,
    enableReinitialize: true,
    initialValues: { title: `${application.schoolName}: application`, dueDate: null },
    async onSubmit(values, { resetForm }) {
      const path = { profile_id: profileId, application_id: application.id };
      await createDeadline.mutateAsync({ path, body: { ...values, id: taskId } });
      resetForm();
      handleClose();
    },
  });

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={handleClose}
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
