import { z } from 'zod';

import type { ProfileCard } from '@/api/generated';
import { zSavedProfileChange } from '@/api/generated/zod.gen';
import { FormSheet, FormTextField, useToast } from '@/components/ui';
import { useSavedProfileActions } from '@/hooks/discovery/useSavedProfileActions';
import { useZodForm } from '@/hooks/useZodForm';
import { getFirstName } from '@/utils/text';
import { getMaxLength } from '@/utils/textSchemas';

const noteSchema = zSavedProfileChange.shape.note.unwrap().unwrap();
const schema = z.object({ note: noteSchema.trim() });

interface NoteSheetProps {
  card: ProfileCard;
  onClose: () => void;
}

/** Mount it to open it. */
export function NoteSheet({ card, onClose }: NoteSheetProps) {
  const toast = useToast();
  const { saveNote } = useSavedProfileActions();
  const form = useZodForm({
    schema,
    initialValues: { note: card.saved?.note ?? '' },
    onSubmit: async ({ note }) => {
      await saveNote(card, note);
      toast.showSuccess('Note saved.');
      onClose();
    },
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={`Your note on ${getFirstName(card.displayName)}`}
      subtitle="Only you can read this."
      form={form}
      submitLabel="Save note"
      error={form.submitError}
    >
      <FormTextField
        name="note"
        label="Note"
        isLabelHidden
        multiline
        maxLength={getMaxLength(noteSchema)}
        placeholder="What stood out, and what to check next"
      />
    </FormSheet>
  );
}
