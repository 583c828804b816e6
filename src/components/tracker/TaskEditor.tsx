import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { TaskResponse } from '@/api/generated';
import { ViewOnlyBanner } from '@/components/families/ViewOnlyBanner';
import {
  Button,
  Card,
  ErrorBanner,
  Form,
  IconButton,
  Screen,
  Text,
  useToast,
} from '@/components/ui';
import { useOfflineMessage } from '@/hooks/tracker/useOfflineMessage';
import { useDeleteTask, useUpdateTask } from '@/hooks/tracker/useTaskMutations';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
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
  const runConfirmedAction = useConfirmedAction();
  const offlineMessage = useOfflineMessage();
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
    const isDeleted = await runConfirmedAction({
      prompt: {
        title: 'Delete this task?',
        message: 'Its notes will be deleted too.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      perform: () => deleteTask.mutateAsync(task),
      successMessage: 'Task deleted.',
    });
    if (!isDeleted) return;
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  // A draft stays editable when the connection drops, so nothing that was typed is hidden.
  const isEditable = canEdit && (isOnline || isDirty);

  return (
    <Screen
      header="back"
      title="Task"
      offlineMessage={offlineMessage}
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
      <ViewOnlyBanner />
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
