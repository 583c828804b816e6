import { StackActions, useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { zProgramCode } from '@/api/generated/zod.gen';
import { FamilyHero } from '@/components/families/FamilyHero';
import { Button, ErrorBanner, Form, FormTextField, Screen } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useFindInvitation } from '@/hooks/programs/useLinkedPrograms';
import { useZodForm } from '@/hooks/useZodForm';
import { getMaxLength } from '@/utils/textSchemas';

const codeSchema = z.object({ code: z.string().trim().min(1, 'Enter the code from your email.') });

export function JoinProgramScreen() {
  const navigation = useNavigation();
  const { displayName } = useSelectedStudent();
  const findInvitation = useFindInvitation();

  const form = useZodForm({
    schema: codeSchema,
    initialValues: { code: '' },
    async onSubmit({ code }) {
      const invitation = await findInvitation.mutateAsync({ body: { code } });
      navigation.dispatch(StackActions.replace('ProgramInvitation', { invitation, code }));
    },
  });

  return (
    <Screen title="Join a program" header="back">
      <FamilyHero
        name={displayName}
        icon="key"
        title="Enter your code"
        message="It’s in the email from your school or club, and works even if that went to another address."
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
          maxLength={getMaxLength(zProgramCode.shape.code)}
          onSubmitEditing={() => void form.submitForm()}
        />
        <ErrorBanner error={form.submitError} />
        <Button label="Continue" onPress={form.submitForm} />
      </Form>
    </Screen>
  );
}
