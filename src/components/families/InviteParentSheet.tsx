import { FormChoiceGroup, FormSheet } from '@/components/ui';
import { useInvitationForm } from '@/hooks/families/useInvitationForm';

import { InviteeEmailField } from './InviteeEmailField';

const ACCESS_OPTIONS = [
  { value: 'edit', title: 'Can edit', description: 'Helps with the profile, tasks and messages.' },
  { value: 'view', title: 'View only', description: 'Follows along, but changes nothing.' },
];

interface InviteParentSheetProps {
  profileId: string;
  isOpen: boolean;
  onClose: () => void;
  onInvited?: () => void;
}

export function InviteParentSheet({
  profileId,
  isOpen,
  onClose,
  onInvited,
}: InviteParentSheetProps) {
  const form = useInvitationForm(profileId, 'parent', () => {
    onClose();
    onInvited?.();
  });

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Invite a parent"
      subtitle="Linked parents can read messages with recruiters until the student turns 18."
      form={form}
      error={form.submitError}
      submitLabel="Send invitation"
    >
      <InviteeEmailField label="Parent’s email" onSubmit={form.submitForm} />
      <FormChoiceGroup name="access" label="What they can do" options={ACCESS_OPTIONS} />
    </FormSheet>
  );
}
