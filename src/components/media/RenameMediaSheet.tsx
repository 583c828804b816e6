import { z } from 'zod';

import { FormSheet, FormTextField } from '@/components/ui';
import { useZodForm } from '@/hooks/useZodForm';

import { MAX_TITLE_LENGTH, titleSchema } from './mediaDetailsSchema';

const renameSchema = z.object({ title: titleSchema });

interface RenameMediaSheetProps {
  initialTitle: string;
  onRename: (title: string) => unknown;
  onClose: () => void;
}

export function RenameMediaSheet({ initialTitle, onRename, onClose }: RenameMediaSheetProps) {
  const form = useZodForm({
    schema: renameSchema,
    initialValues: { title: initialTitle },
    async onSubmit({ title }) {
      await onRename(title);
      onClose();
    },
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title="Rename"
      form={form}
      submitLabel="Save"
      error={form.submitError}
    >
      <FormTextField name="title" label="Title" maxLength={MAX_TITLE_LENGTH} />
    </FormSheet>
  );
}
