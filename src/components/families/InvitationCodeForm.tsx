import { z } from 'zod';

import { zFamilyInvitationCode } from '@/api/generated/zod.gen';
import { Button, ErrorBanner, Form, FormTextField } from '@/components/ui';
import { useZodForm } from '@/hooks/useZodForm';
import { createRequiredTextSchema, getMaxLength } from '@/utils/textSchemas';

const generatedCodeSchema = zFamilyInvitationCode.shape.code;
const codeFormSchema = z.object({
  code: createRequiredTextSchema(generatedCodeSchema, 'Enter the code from your email.'),
});

/** Collects a family or program invitation code. The two kinds have the same format. */
export function InvitationCodeForm({ onSubmit }: { onSubmit: (code: string) => Promise<void> }) {
  const form = useZodForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    onSubmit: ({ code }) => onSubmit(code),
  });

  return (
    <Form form={form}>
      <FormTextField
        name="code"
        label="Invitation code"
        placeholder="ABCDE-23456"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        maxLength={getMaxLength(generatedCodeSchema)}
        onSubmitEditing={() => void form.submitForm()}
      />
      <ErrorBanner error={form.submitError} />
      <Button label="Continue" onPress={form.submitForm} />
    </Form>
  );
}
