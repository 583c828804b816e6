import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';

import { findFamilyInvitationMutation } from '@/api/generated/@tanstack/react-query.gen';
import { zFamilyInvitationCode } from '@/api/generated/zod.gen';
import { FamilyInvitationsCard } from '@/components/families/FamilyInvitationsCard';
import {
  Banner,
  Button,
  EmptyState,
  ErrorBanner,
  Form,
  FormTextField,
  Screen,
} from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useZodForm } from '@/hooks/useZodForm';
import { getMaxLength } from '@/utils/textSchemas';

const codeSchema = z.object({ code: z.string().trim().min(1, 'Enter the code from your email.') });

export function AcceptInvitationScreen() {
  const navigation = useNavigation();
  const { email, setupStep } = useCurrentUser();
  const findInvitation = useMutation(findFamilyInvitationMutation());

  const form = useZodForm({
    schema: codeSchema,
    initialValues: { code: '' },
    async onSubmit(body) {
      const invitation = await findInvitation.mutateAsync({ body });
      navigation.dispatch(StackActions.replace('ReviewInvitation', { invitation }));
    },
  });

  return (
    <Screen title="Invitation" header="back">
      <EmptyState
        isCompact
        icon="key"
        title="Enter your code"
        message={`Look for it in the invitation that we emailed to ${email}.`}
      />
      <Form form={form}>
        <FormTextField
          name="code"
          label="Invitation code"
          placeholder="ABCDE-23456"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          maxLength={getMaxLength(zFamilyInvitationCode.shape.code)}
          onSubmitEditing={() => void form.submitForm()}
        />
        <ErrorBanner error={form.submitError} />
        <Button label="Continue" onPress={form.submitForm} />
      </Form>
      <FamilyInvitationsCard />
      {setupStep === null ? (
        <Banner
          icon="school"
          message="Is your code from a team or program?"
          actionLabel="Use it here"
          onAction={() => navigation.navigate('JoinProgram')}
        />
      ) : (
        <Banner
          icon="school"
          title="Invited by a team or program?"
          message="Go back and create the student’s profile first. The invitation will be waiting on Home."
        />
      )}
    </Screen>
  );
}
