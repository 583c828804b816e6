import { FormDateField, FormSelectField, FormTextField } from '@/components/ui';
import { STAGES } from '@/services/tracker/taskLists';

import { STAGE_APPEARANCES } from './stages';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from './taskForm';

const STAGE_OPTIONS = STAGES.map((value) => ({ value, label: STAGE_APPEARANCES[value].label }));

interface TaskFieldsProps {
  /** Only a task that the family created can change its name and stage. */
  isCustom: boolean;
  isDateRequired?: boolean;
}

export function TaskFields({ isCustom, isDateRequired = false }: TaskFieldsProps) {
  return (
    <>
      {isCustom && (
        <>
          <FormTextField
            name="title"
            label="Task"
            placeholder="What do you want to get done?"
            maxLength={MAX_TITLE_LENGTH}
          />
          <FormSelectField name="stage" label="Stage" options={STAGE_OPTIONS} />
        </>
      )}
      <FormDateField name="dueDate" label="Due date" isOptional={!isDateRequired} />
      <FormTextField
        name="notes"
        label="Notes"
        hint="Only the student and parents see notes."
        isOptional
        multiline
        maxLength={MAX_NOTES_LENGTH}
      />
    </>
  );
}
