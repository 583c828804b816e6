import { NameField } from '@/components/accounts/NameField';
import { Button, ErrorBanner, Form } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useOpenLinkedStudent } from '@/hooks/families/useOpenLinkedStudent';
import { useInvitationAnswers } from '@/hooks/families/useReceivedInvitations';
import { useZodForm } from '@/hooks/useZodForm';
import { nameFormSchema } from '@/utils/accountSchemas';

import {
  GUARDIAN_STATEMENT,
  GuardianStatementField,
  guardianSchema,
} from './GuardianStatementField';

const acceptanceSchema = guardianSchema.extend(nameFormSchema.shape);

export function ParentAcceptanceForm({ invitationId }: { invitationId: string }) {
  const user = useCurrentUser();
  const { acceptAsParent } = useInvitationAnswers();
  const openLinkedStudent = useOpenLinkedStudent();

  const form = useZodForm({
    schema: acceptanceSchema,
    initialValues: { displayName: user.displayName, isGuardian: false },
    async onSubmit({ displayName }) {
      const { profileId } = await acceptAsParent.mutateAsync({
        path: { invitation_id: invitationId },
        body: { displayName, guardianStatement: GUARDIAN_STATEMENT },
      });
      await openLinkedStudent(profileId);
    },
  });

  return (
    <Form form={form}>
      {user.role === null && <NameField />}
      <GuardianStatementField />
      <ErrorBanner error={form.submitError} />
      <Button label="Accept invitation" onPress={form.submitForm} />
    </Form>
  );
}
