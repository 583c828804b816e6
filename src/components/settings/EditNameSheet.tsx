import { NameField } from '@/components/accounts/NameField';
import { FormSheet, useToast } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useUpdateAccount } from '@/hooks/accounts/useAccountMutations';
import { useZodForm } from '@/hooks/useZodForm';
import { nameFormSchema } from '@/utils/accountSchemas';

export function EditNameSheet({ onClose }: { onClose: () => void }) {
  const toast = useToast();
  const { displayName } = useCurrentUser();
  const update = useUpdateAccount();

  const form = useZodForm({
    schema: nameFormSchema,
    initialValues: { displayName },
    async onSubmit(body) {
      await update.mutateAsync({ body });
      toast.showSuccess('Name saved.');
      onClose();
    },
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title="Change your name"
      form={form}
      submitLabel="Save"
      error={form.submitError}
    >
      <NameField />
    </FormSheet>
  );
}
