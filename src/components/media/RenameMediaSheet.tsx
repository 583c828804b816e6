import { z } from 'zod';

import type { MediaResponse } from '@/api/generated';
import { FormSheet, FormTextField } from '@/components/ui';
import { useMediaMutations } from '@/hooks/media/useMediaMutations';
import { useZodForm } from '@/hooks/useZodForm';

import { MAX_TITLE_LENGTH, titleSchema } from './mediaDetailsSchema';

const renameSchema = z.object({ title: titleSchema });

export function RenameMediaSheet({ item, onClose }: { item: MediaResponse; onClose: () => void }) {
  const { updateMedia } = useMediaMutations(item.profileId);
  const form = useZodForm({
    schema: renameSchema,
    initialValues: { title: item.title },
    async onSubmit(body) {
      await updateMedia.mutateAsync({ path: { media_id: item.id }, body });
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
