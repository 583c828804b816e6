import { z } from 'zod';

import type { ReportedProfile } from '@/api/generated';
import { Banner, FormDateField, FormSheet, useToast } from '@/components/ui';
import { useCorrectBirthDate } from '@/hooks/moderation/useAdminActions';
import { useZodForm } from '@/hooks/useZodForm';

const correctionSchema = z.object({ birthDate: z.iso.date('Choose a birth date.') });

interface BirthDateCorrectionSheetProps {
  reportId: string;
  profile: ReportedProfile;
  onClose: () => void;
}

export function BirthDateCorrectionSheet({
  reportId,
  profile,
  onClose,
}: BirthDateCorrectionSheetProps) {
  const toast = useToast();
  const correctBirthDate = useCorrectBirthDate();

  const form = useZodForm({
    schema: correctionSchema,
    initialValues: { birthDate: profile.birthDate },
    async onSubmit(body) {
      await correctBirthDate.mutateAsync({ path: { report_id: reportId }, body });
      toast.showSuccess('Birth date corrected');
      onClose();
    },
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title="Correct birth date"
      subtitle={profile.displayName}
      form={form}
      error={form.submitError}
      submitLabel="Save birth date"
    >
      <FormDateField name="birthDate" label="Birth date" maximumDate={new Date()} />
      <Banner
        tone="warning"
        message="Under 13, the profile turns private and needs a parent. From 13, the student can share it and talk to recruiters without one."
      />
    </FormSheet>
  );
}
