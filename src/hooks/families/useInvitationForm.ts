import { z } from 'zod';

import type { InvitationKind } from '@/api/generated';
import { useToast } from '@/components/ui';
import { useZodForm } from '@/hooks/useZodForm';
import { emailSchema } from '@/utils/accountSchemas';
import { playSuccessHaptic } from '@/utils/haptics';

import { useSendInvitation } from './useFamily';

const invitationSchema = z.object({
  email: emailSchema,
  access: z.enum(['edit', 'view']),
});

export function useInvitationForm(profileId: string, kind: InvitationKind, onSent?: () => void) {
  const toast = useToast();
  const sendInvitation = useSendInvitation(profileId);

  return useZodForm({
    schema: invitationSchema,
    initialValues: { email: '', access: 'edit' },
    async onSubmit({ email, access }, { resetForm }) {
      await sendInvitation.mutateAsync({ kind, email, canEdit: access === 'edit' });
      playSuccessHaptic();
      toast.showSuccess('Invitation sent');
      resetForm();
      onSent?.();
    },
  });
}
