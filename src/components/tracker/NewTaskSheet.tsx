import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { FormSheet, useToast } from '@/components/ui';
import { useCreateTask } from '@/hooks/tracker/useTaskMutations';
import { useZodForm } from '@/hooks/useZodForm';

import { STAGE_APPEARANCES } from './stages';
import { TaskFields } from './TaskFields';
import { EMPTY_TASK_FORM, taskFormSchema } from './taskForm';

interface NewTaskSheetProps {
  profileId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function NewTaskSheet({ profileId, isOpen, onClose }: NewTaskSheetProps) {
  const createTask = useCreateTask();
  const toast = useToast();
  // Kept until the sheet closes, so that a retry after a lost response adds no second task.
  const [taskId, setTaskId] = useState(randomUUID);

  function handleClose() {
    setTaskId(randomUUID());
    onClose();
  }

  const form = useZodForm({
    schema: taskFormSchema,
    initialValues: EMPTY_TASK_FORM,
    async onSubmit(values, { resetForm }) {
      await createTask.mutateAsync({ body: { ...values, id: taskId, profileId } });
      resetForm();
      handleClose();
      toast.showSuccess(`Added to ${STAGE_APPEARANCES[values.stage].label}.`);
    },
  });

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={handleClose}
      title="New task"
      form={form}
      submitLabel="Add task"
      error={form.submitError}
    >
      <TaskFields isCustom />
    </FormSheet>
  );
}
