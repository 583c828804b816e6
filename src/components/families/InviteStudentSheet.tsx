import type { ManagedStudent } from '@/api/generated';
import { Banner, FormSheet } from '@/components/ui';
import { useInvitationForm } from '@/hooks/families/useInvitationForm';
import { getFirstName } from '@/utils/text';

import { InviteeEmailField } from './InviteeEmailField';

interface InviteStudentSheetProps {
  student: ManagedStudent;
  isOpen: boolean;
  onClose: () => void;
}

export function InviteStudentSheet({ student, isOpen, onClose }: InviteStudentSheetProps) {
  const form = useInvitationForm(student.profileId, 'student_claim', onClose);
  const firstName = getFirstName(student.displayName);

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Invite ${firstName}`}
      subtitle="They sign in with their own email and pick up this profile. You stay linked."
      form={form}
      error={form.submitError}
      submitLabel="Send invitation"
    >
      <InviteeEmailField label={`${firstName}’s email`} onSubmit={form.submitForm} />
      <Banner
        tone="info"
        icon="school"
        message="A personal email works best. School addresses expire after graduation."
      />
    </FormSheet>
  );
}
