import { useState } from 'react';
import { z } from 'zod';

import type { ProfileDetail } from '@/api/generated';
import { FormDateField, FormSheet, ListCard, ListRow, useToast } from '@/components/ui';
import { useUpdateBirthDate } from '@/hooks/profiles/useProfileMutations';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useZodForm } from '@/hooks/useZodForm';
import { formatDate } from '@/utils/dates';

const birthDateSchema = z.object({ birthDate: z.string('Choose a birth date.') });

/** The birth date is outside the Basics form, because only a parent may change it. */
export function BirthDateRow({ profile }: { profile: ProfileDetail }) {
  const [isOpen, setIsOpen] = useState(false);
  const isOnline = useIsOnline();
  const toast = useToast();
  const updateBirthDate = useUpdateBirthDate();
  const form = useZodForm({
    schema: birthDateSchema,
    initialValues: { birthDate: profile.birthDate },
    enableReinitialize: true,
    async onSubmit(body) {
      await updateBirthDate.mutateAsync({ path: { profile_id: profile.id }, body });
      setIsOpen(false);
      toast.showSuccess('Birth date saved');
    },
  });

  return (
    <>
      <ListCard>
        <ListRow
          icon="lock-closed"
          title={`Born ${formatDate(profile.birthDate)}`}
          subtitle={
            profile.canChangeBirthDate
              ? 'Never shown to recruiters.'
              : 'Never shown to recruiters. A parent or support can correct it.'
          }
          onPress={profile.canChangeBirthDate && isOnline ? () => setIsOpen(true) : undefined}
        />
      </ListCard>
      <FormSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Correct the birth date"
        subtitle="If the student is under 13, the profile becomes private until you consent."
        form={form}
        error={form.submitError}
        submitLabel="Save birth date"
      >
        <FormDateField name="birthDate" label="Birth date" maximumDate={new Date()} />
      </FormSheet>
    </>
  );
}
