import { z } from 'zod';

import type { SearchFilters } from '@/api/generated';
import { zNewSavedSearch } from '@/api/generated/zod.gen';
import { FormSheet, FormTextField, useToast } from '@/components/ui';
import { useCreateSavedSearch } from '@/hooks/discovery/useSavedSearches';
import { useCatalog } from '@/hooks/profiles/useCatalog';
import { useSubmissionId } from '@/hooks/useSubmissionId';
import { useZodForm } from '@/hooks/useZodForm';
import { createRequiredTextSchema, getMaxLength } from '@/utils/textSchemas';

import { describeFilters } from './filters';

const MAX_TITLE_LENGTH = getMaxLength(zNewSavedSearch.shape.title);
const schema = z.object({
  title: createRequiredTextSchema(zNewSavedSearch.shape.title, 'Give this search a name.'),
});

interface SaveSearchSheetProps {
  filters: SearchFilters;
  onClose: () => void;
}

/** Mount it to open it. */
export function SaveSearchSheet({ filters, onClose }: SaveSearchSheetProps) {
  const toast = useToast();
  const createSearch = useCreateSavedSearch();
  const { data: catalog } = useCatalog();
  const submissionId = useSubmissionId();
  const form = useZodForm({
    schema,
    initialValues: { title: describeFilters(filters, catalog).slice(0, MAX_TITLE_LENGTH) },
    onSubmit: async ({ title }) => {
      const id = submissionId.getId({ title, filters });
      await createSearch.mutateAsync({ body: { id, title, filters } });
      toast.showSuccess('Search saved. It’s in your Saved tab.');
      onClose();
    },
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title="Save this search"
      subtitle="We’ll count the new students who match it."
      form={form}
      submitLabel="Save"
      error={form.submitError}
    >
      <FormTextField
        name="title"
        label="Name"
        maxLength={MAX_TITLE_LENGTH}
        selectTextOnFocus
        returnKeyType="done"
      />
    </FormSheet>
  );
}
