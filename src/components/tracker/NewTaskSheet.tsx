import { FormSheet, useToast } from '@/components/ui';
import { useCreateTask } from '@/hooks/tracker/useTaskMutations';
import { useSubmissionId } from '@/hooks/useSubmissionId';
import { useZodForm } from '@/hooks/useZodForm';

import { STAGE_APPEARANCES } from './stages';
import { TaskFields } from './TaskFields';
import { EMPTY_TASK_FORM, taskFormSchema } from './taskForm';

interface NewTaskSheetProps {
  profileId: string;
  onClose: () => void;
}

export function NewTaskSheet({ profileId, onClose }: NewTaskSheetProps) {
  const createTask = useCreateTask();
  const toast = useToast();
  const submissionId = useSubmissionId();

  const form = useZodForm({
    schema: taskFormSchema,
    initialValues: EMPTY_TASK_FORM,
    async onSubmit(values) {
      await createTask.mutateAsync({
        body: { ...values, id: submissionId.getId(values), profileId },
      });
      onClose();
      toast.showSuccess(`Added to ${STAGE_APPEARANCES[values.stage].label}.`);
    },
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title="New task"
      form={form}
      submitLabel="Add task"
      error={form.submitError}
    >
      <TaskFields isCustom />
    </FormSheet>
  );
}
