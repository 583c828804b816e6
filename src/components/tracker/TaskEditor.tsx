import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { TaskResponse } from '@/api/generated';
import {
  Button,
  Card,
  ErrorBanner,
  Form,
  IconButton,
  Screen,
  Text,
  useConfirm,
  useToast,
} from '@/components/ui';
import { useDeleteTask, useUpdateTask } from '@/hooks/tracker/useTaskMutations';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useZodForm } from '@/hooks/useZodForm';

import { TaskFields } from './TaskFields';
import { getChangedValues, getTaskFormValues, taskFormSchema } from './taskForm';
import { TaskOverview } from './TaskOverview';

export function TaskEditor({ task, canEdit }: { task: TaskResponse; canEdit: boolean }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const toast = useToast();
  const confirm = useConfirm();
  const updateTask = useUpdateTask();
  const deleteTask = useDeleteTask();
  const isCustom = task.templateCode === null && task.applicationId === null;

  const form = useZodForm({
    schema: taskFormSchema,
    initialValues: getTaskFormValues(task),
    async onSubmit(values, helpers): Promise<void> {
      const body = getChangedValues(values, form.initialValues);
      const savedTask = await updateTask.mutateAsync({ path: { task_id: task.id }, body });
      helpers.resetForm({ values: getTaskFormValues(savedTask) });
      toast.showSuccess('Task saved.');
    },
  });
  const { dirty: isDirty, resetForm } = form;
  const { allowLeaving } = useUnsavedChangesGuard(isDirty);

  // Follows edits from another device, but never overwrites a draft.
  useEffect(() => {
    if (!isDirty) resetForm({ values: getTaskFormValues(task) });
  }, [isDirty, resetForm, task]);

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: 'Delete this task?',
      message: 'Its notes will be deleted too.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteTask.mutateAsync(task);
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      toast.showError(error);
    }
  }

  // A draft stays editable when the connection drops, so nothing that was typed is hidden.
  const isEditable = canEdit && (isOnline || isDirty);

  return (
    <Screen
      header="back"
      title="Task"
      offlineMessage="You’re offline. You can check this off now and edit it later."
      headerRight={
        isCustom &&
        isEditable && (
          <IconButton
            icon="trash-outline"
            label="Delete task"
            isLoading={deleteTask.isPending}
            onPress={handleDelete}
          />
        )
      }
      footer={
        isDirty && (
          <>
            <ErrorBanner error={form.submitError} />
            <Button label="Save changes" onPress={form.submitForm} />
          </>
        )
      }
    >
      <TaskOverview task={task} canEdit={canEdit} />
      {isEditable && (
        <Form form={form}>
          <TaskFields isCustom={isCustom} isDateRequired={task.applicationId !== null} />
        </Form>
      )}
      {!isEditable && task.notes !== '' && (
        <Card title="Notes">
          <Text>{task.notes}</Text>
        </Card>
      )}
    </Screen>
  );
}
