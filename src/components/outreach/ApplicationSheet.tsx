import { z } from 'zod';

import type { ApplicationResponse } from '@/api/generated';
import { zApplicationDetails } from '@/api/generated/zod.gen';
import { FormSelectField, FormSheet, FormTextField } from '@/components/ui';
import { useOutreachMutations } from '@/hooks/outreach/useOutreach';
import { useSubmissionId } from '@/hooks/useSubmissionId';
import { useZodForm } from '@/hooks/useZodForm';
import { getMaxLength } from '@/utils/textSchemas';

import { APPLICATION_STATUS_OPTIONS } from './statuses';

const { schoolName, contactName, notes } = zApplicationDetails.shape;

const applicationSchema = zApplicationDetails.extend({
  schoolName: z.string().trim().min(1, 'Enter the school or program.'),
  contactEmail: z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(z.email('That doesn’t look like an email address.').nullable()),
});

interface ApplicationSheetProps {
  profileId: string;
  /** Omitted when the sheet adds a school. */
  application?: ApplicationResponse;
  onClose: () => void;
  onSaved?: (applicationId: string) => void;
}

/** Mount it for each edit. It reads `application` once, so a refetch never replaces the draft. */
export function ApplicationSheet({
  profileId,
  application,
  onClose,
  onSaved,
}: ApplicationSheetProps) {
  const { saveApplication } = useOutreachMutations(profileId);
  const submissionId = useSubmissionId();

  const form = useZodForm({
    schema: applicationSchema,
    initialValues: {
      schoolName: application?.schoolName ?? '',
      status: application?.status ?? 'interested',
      contactName: application?.contactName ?? '',
      contactEmail: application?.contactEmail ?? '',
      notes: application?.notes ?? '',
    },
    async onSubmit(body) {
      const applicationId = application?.id ?? submissionId.getId(body);
      const path = { profile_id: profileId, application_id: applicationId };
      await saveApplication.mutateAsync({ path, body });
      onClose();
      onSaved?.(applicationId);
    },
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={application ? 'Edit school' : 'New school'}
      subtitle="Only your family sees this list."
      form={form}
      submitLabel={application ? 'Save changes' : 'Add school'}
      error={form.submitError}
    >
      <FormTextField
        name="schoolName"
        label="School or program"
        autoCapitalize="words"
        maxLength={getMaxLength(schoolName)}
      />
      <FormSelectField name="status" label="Status" options={APPLICATION_STATUS_OPTIONS} />
      <FormTextField
        name="contactName"
        label="Contact person"
        placeholder="Coach Rivera"
        autoCapitalize="words"
        maxLength={getMaxLength(contactName)}
        isOptional
      />
      <FormTextField
        name="contactEmail"
        label="Their email"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        isOptional
      />
      <FormTextField
        name="notes"
        label="Notes"
        maxLength={getMaxLength(notes)}
        multiline
        isOptional
      />
    </FormSheet>
  );
}
