import { InviteeEmailField } from '@/components/families/InviteeEmailField';
import { FormSheet, useToast } from '@/components/ui';
import { useInviteLeader } from '@/hooks/programs/useProgramLeaders';
import { useZodForm } from '@/hooks/useZodForm';
import { emailFormSchema } from '@/utils/accountSchemas';

/** Mount it to show it. */
export function InviteLeaderSheet({ onClose }: { onClose: () => void }) {
  const toast = useToast();
  const inviteLeader = useInviteLeader();
  const form = useZodForm({
    schema: emailFormSchema,
    initialValues: { email: '' },
    async onSubmit({ email }) {
      await inviteLeader.mutateAsync(email);
      toast.showSuccess('Invitation sent.');
      onClose();
    },
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title="Invite a leader"
      subtitle="Once we verify them, they can do everything that you can."
      form={form}
      submitLabel="Send invitation"
      error={form.submitError}
    >
      <InviteeEmailField label="Their work email" onSubmit={form.submitForm} />
    </FormSheet>
  );
}
