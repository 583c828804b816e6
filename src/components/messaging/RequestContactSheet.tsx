import { Banner, FormSheet, FormTextField, useToast } from '@/components/ui';
import { MAX_REQUEST_LENGTH, useContactRequestForm } from '@/hooks/messaging/useContactRequest';
import { playSuccessHaptic } from '@/utils/haptics';
import { getFirstName } from '@/utils/text';

interface RequestContactSheetProps {
  profileId: string;
  studentName: string;
  isOpen: boolean;
  onClose: () => void;
}

export function RequestContactSheet({
  profileId,
  studentName,
  isOpen,
  onClose,
}: RequestContactSheetProps) {
  const toast = useToast();
  const firstName = getFirstName(studentName);
  const form = useContactRequestForm(profileId, () => {
    onClose();
    playSuccessHaptic();
    toast.showSuccess(`Request sent to ${firstName}`);
  });

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Contact ${firstName}`}
      subtitle="The family sees your name, title and verified organization, and has 30 days to answer."
      form={form}
      error={form.submitError}
      submitLabel="Send request"
    >
      <FormTextField
        name="message"
        label="Your message"
        placeholder="Say what caught your eye, and what you’d like to talk about."
        multiline
        maxLength={MAX_REQUEST_LENGTH}
      />
      <Banner
        icon="shield-checkmark"
        tone="success"
        message="Leave out email addresses and phone numbers. Linked parents can read what you send."
      />
    </FormSheet>
  );
}
