import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import { CodeEntry } from '@/components/auth/CodeEntry';
import { EmailField } from '@/components/auth/EmailField';
import { Button, ErrorBanner, Form, ListCard, ListRow, Screen, useToast } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useVerifyEmailChange, useStartEmailChange } from '@/hooks/accounts/useAccountMutations';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useZodForm } from '@/hooks/useZodForm';
import { emailFormSchema } from '@/utils/accountSchemas';

export function ChangeEmailScreen() {
  const navigation = useNavigation();
  const toast = useToast();
  const currentEmail = useCurrentUser().email;
  const startChange = useStartEmailChange();
  const verifyChange = useVerifyEmailChange();
  const [newEmail, setNewEmail] = useState<string | null>(null);

  const form = useZodForm({
    schema: emailFormSchema.refine(({ email }) => email !== currentEmail, {
      path: ['email'],
      message: 'That’s already your email.',
    }),
    initialValues: { email: '' },
    async onSubmit(body) {
      await startChange.mutateAsync({ body });
      setNewEmail(body.email);
    },
  });
  const { allowLeaving } = useUnsavedChangesGuard(form.dirty);

  async function verifyCode(email: string, code: string) {
    try {
      await verifyChange.mutateAsync({ body: { email, code } });
    } catch (error) {
      if (getErrorCode(error) !== 'email_taken') throw error;
      form.setFieldError('email', getErrorMessage(error));
      setNewEmail(null);
      return;
    }
    toast.showSuccess('Email changed. Use it the next time you sign in.');
    allowLeaving();
    navigation.goBack();
  }

  if (newEmail) {
    return (
      <Screen header="back" title="Change email" onBack={() => setNewEmail(null)}>
        <CodeEntry
          email={newEmail}
          onVerify={(code) => verifyCode(newEmail, code)}
          onResend={() => startChange.mutateAsync({ body: { email: newEmail } })}
        />
      </Screen>
    );
  }

  return (
    <Screen header="back" title="Change email">
      <ListCard>
        <ListRow icon="mail" title="Current email" subtitle={currentEmail} />
      </ListCard>
      <Form form={form}>
        <EmailField
          label="New email"
          hint="We’ll send a code there to make sure it’s yours."
          onSubmitEditing={form.submitForm}
        />
        <ErrorBanner error={form.submitError} />
        <Button label="Email me a code" isLoading={form.isSubmitting} onPress={form.submitForm} />
      </Form>
    </Screen>
  );
}
