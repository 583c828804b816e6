import type { MembershipSummary } from '@/api/generated';
import { FormSheet, useToast } from '@/components/ui';
import { useResubmitMembership } from '@/hooks/accounts/useOnboarding';
import { useZodForm } from '@/hooks/useZodForm';
import { membershipSchema } from '@/utils/accountSchemas';

import { MembershipFields } from './MembershipFields';

interface ResubmitSheetProps {
  membership: MembershipSummary;
  onClose: () => void;
}

export function ResubmitSheet({ membership, onClose }: ResubmitSheetProps) {
  const toast = useToast();
  const resubmit = useResubmitMembership();
  const { organizationName, organizationType, title, staffUrl } = membership;

  const form = useZodForm({
    schema: membershipSchema,
    initialValues: { organizationName, organizationType, title, staffUrl },
    async onSubmit(body) {
      await resubmit.mutateAsync({ body });
      toast.showSuccess('Sent. We’ll take another look.');
      onClose();
    },
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title="Update your details"
      form={form}
      submitLabel="Send for verification"
      error={form.submitError}
    >
      <MembershipFields />
    </FormSheet>
  );
}
