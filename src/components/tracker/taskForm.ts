import { z } from 'zod';

import type { TaskResponse } from '@/api/generated';
import { zNewTask, zStage } from '@/api/generated/zod.gen';
import { getMaxLength } from '@/utils/textSchemas';

export const MAX_TITLE_LENGTH = getMaxLength(zNewTask.shape.title);
export const MAX_NOTES_LENGTH = getMaxLength(zNewTask.shape.notes);

export const taskFormSchema = z.object({
  title: z.string().trim().min(1, 'Give your task a name.'),
  stage: zStage,
  dueDate: z.iso.date().nullable(),
  notes: z.string().trim(),
});

export type TaskFormValues = z.infer<typeof taskFormSchema>;

export const EMPTY_TASK_FORM: TaskFormValues = {
  title: '',
  stage: 'prepare',
  dueDate: null,
  notes: '',
};

export function getTaskFormValues({ title, stage, dueDate, notes }: TaskResponse): TaskFormValues {
  return { title, stage, dueDate, notes };
}

/** Leaves out untouched fields, so that a save keeps what a parent or student changed meanwhile. */
export function getChangedValues(
  values: TaskFormValues,
  initialValues: TaskFormValues,
): Partial<TaskFormValues> {
  const changedNames = taskFormSchema
    .keyof()
    .options.filter((name) => values[name] !== initialValues[name]);
  return Object.fromEntries(changedNames.map((name) => [name, values[name]]));
}
