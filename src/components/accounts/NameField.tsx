import { FormTextField } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/utils/accountSchemas';

export function NameField({ hint }: { hint?: string }) {
  return (
    <FormTextField
      name="displayName"
      label="Your name"
      placeholder="First and last name"
      hint={hint}
      autoComplete="name"
      autoCapitalize="words"
      maxLength={MAX_NAME_LENGTH}
    />
  );
}
