import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { z } from 'zod';

import type { ApplicationResponse } from '@/api/generated';
import { zApplicationDetails } from '@/api/generated/zod.gen';
import { FormSelectField, FormSheet, FormTextField } from '@/components/ui';
import { useOutreachMutations } from '@/hooks/outreach/useOutreach';
import { useZodForm } from '@/hooks/useZodForm';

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
  isOpen: boolean;
  onClose: () => void;
  onSaved?: (applicationId: string) => void;
}

export function ApplicationSheet({
  profileId,
  application,
  isOpen,
  onClose,
  onSaved,
}: ApplicationSheetProps) {
  const { saveApplication } = useOutreachMutations(profileId);
  // Kept until the sheet closes, so that a retry after a lost response adds no second school.
  const [newId, setNewId] = useState(randomUUID);
  const applicationId = application?.id ?? newId;

  function handleClose() {
    setNewId(randomUUID());
    onClose();
  }

  const form = useZodForm({
    schema: applicationSchema,
    enableReinitialize: true,
    initialValues: {
      schoolName: application?.schoolName ?? '',
      status: application?.status ?? 'interested',
      contactName: application?.contactName ?? '',
      contactEmail: application?.contactEmail ?? '',
      notes: application?.notes ?? '',
    },
    async onSubmit(body, { resetForm }) {
      const path = { profile_id: profileId, application_id: applicationId };
      await saveApplication.mutateAsync({ path, body });
      resetForm();
      handleClose();
      onSaved?.(applicationId);
    },
  });

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={handleClose}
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
        maxLength={schoolName.maxLength ?? undefined}
      />
      <FormSelectField name="status" label="Status" options={APPLICATION_STATUS_OPTIONS} />
      <FormTextField
        name="contactName"
        label="Contact person"
        placeholder="Coach Rivera"
        autoCapitalize="words"
        maxLength={contactName.maxLength ?? undefined}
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
        maxLength={notes.maxLength ?? undefined}
        multiline
        isOptional
      />
    </FormSheet>
  );
}
