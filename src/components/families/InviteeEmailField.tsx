import { FormTextField } from '@/components/ui';

interface InviteeEmailFieldProps {
  label: string;
  onSubmit: () => unknown;
}

/** Autofill is off because it would suggest the sender's own address. */
export function InviteeEmailField({ label, onSubmit }: InviteeEmailFieldProps) {
  return (
    <FormTextField
      name="email"
      label={label}
      icon="mail-outline"
      placeholder="name@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="send"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
