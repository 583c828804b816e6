import { z } from 'zod';

import type { MembershipReview } from '@/api/generated';
import { zRejection } from '@/api/generated/zod.gen';
import { Chip, ChipRow, FormSheet, FormTextField, useToast } from '@/components/ui';
import { useRejectMembership } from '@/hooks/moderation/useAdminActions';
import { useZodForm } from '@/hooks/useZodForm';
import { createRequiredTextSchema, getMaxLength } from '@/utils/textSchemas';

const COMMON_REASONS = {
  'Not on the page': 'We couldn’t find your name on that staff page. Send a page that lists you.',
  'Page won’t open': 'That staff page didn’t open for us. Check the address and send it again.',
  'Personal email':
    'We couldn’t connect your email to your organization. Switch to your work email in Settings.',
};

const rejectionSchema = z.object({
  reason: createRequiredTextSchema(zRejection.shape.reason, 'Give them a reason.'),
});

/** Adds `reason` to the end of `text`, or takes it out if it is already there. */
function toggleReason(text: string, reason: string): string {
  return (text.includes(reason) ? text.replace(reason, '') : `${text} ${reason}`).trim();
}

interface RejectMembershipSheetProps {
  membership: MembershipReview;
  onClose: () => void;
}

export function RejectMembershipSheet({ membership, onClose }: RejectMembershipSheetProps) {
  const toast = useToast();
  const rejectMembership = useRejectMembership();

  const form = useZodForm({
    schema: rejectionSchema,
    initialValues: { reason: '' },
    async onSubmit(body) {
      await rejectMembership.mutateAsync({ path: { membership_id: membership.id }, body });
      toast.showSuccess(`We emailed ${membership.displayName} your reason`);
      onClose();
    },
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={`Reject ${membership.displayName}?`}
      subtitle="They’ll see your reason, and can fix their details and apply again."
      form={form}
      error={form.submitError}
      submitLabel="Reject account"
      isDestructive
    >
      <ChipRow>
        {Object.entries(COMMON_REASONS).map(([label, reason]) => (
          <Chip
            key={label}
            label={label}
            isSelected={form.values.reason.includes(reason)}
            onPress={() =>
              void form.setFieldValue('reason', toggleReason(form.values.reason, reason))
            }
          />
        ))}
      </ChipRow>
      <FormTextField
        name="reason"
        label="Reason"
        multiline
        maxLength={getMaxLength(zRejection.shape.reason)}
      />
    </FormSheet>
  );
}
