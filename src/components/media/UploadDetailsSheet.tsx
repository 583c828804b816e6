import { z } from 'zod';

import type { PickedMedia } from '@/adapters/media';
import type { MediaKind } from '@/api/generated';
import { FormCheckboxRow, FormSheet, FormSwitchRow, FormTextField } from '@/components/ui';
import type { MediaDetails } from '@/hooks/media/useAddMedia';
import { useZodForm } from '@/hooks/useZodForm';
import { formatFileSize } from '@/utils/numbers';
import { joinDetails } from '@/utils/text';

import { MAX_TITLE_LENGTH, titleSchema } from './mediaDetailsSchema';
import { MEDIA_KINDS } from './mediaKinds';

const uploadDetailsSchema = z.object({
  title: titleSchema,
  featured: z.boolean(),
  hasNoContactDetails: z.literal(true, 'Check the document first, then confirm here.'),
});

interface UploadDetailsSheetProps {
  file: PickedMedia;
  kind: MediaKind;
  initialDetails: MediaDetails;
  onSubmit: (details: MediaDetails) => Promise<void>;
  onClose: () => void;
}

export function UploadDetailsSheet({
  file,
  kind,
  initialDetails,
  onSubmit,
  onClose,
}: UploadDetailsSheetProps) {
  const isDocument = kind === 'document';
  const form = useZodForm({
    schema: uploadDetailsSchema,
    initialValues: { ...initialDetails, hasNoContactDetails: !isDocument },
    onSubmit: ({ title, featured }) => onSubmit({ title, featured }),
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={`Add ${MEDIA_KINDS[kind].noun}`}
      subtitle={joinDetails(file.name, formatFileSize(file.sizeBytes))}
      form={form}
      submitLabel="Upload"
    >
      <FormTextField
        name="title"
        label="Title"
        placeholder={MEDIA_KINDS[kind].titleExample}
        maxLength={MAX_TITLE_LENGTH}
      />
      <FormSwitchRow
        name="featured"
        icon="star"
        label="Feature it"
        description="Featured work leads the profile."
      />
      {isDocument && (
        <FormCheckboxRow
          name="hasNoContactDetails"
          label="It has no contact details"
          description="No email, phone number or home address. Recruiters reach you through Marquee."
        />
      )}
    </FormSheet>
  );
}
