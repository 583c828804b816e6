import { EmailField } from '@/components/auth/EmailField';

interface InviteeEmailFieldProps {
  label: string;
  onSubmit: () => unknown;
}

/** Autofill is off because it would suggest the sender's own address. */
export function InviteeEmailField({ label, onSubmit }: InviteeEmailFieldProps) {
  return (
    <EmailField
      label={label}
      placeholder="name@example.com"
      autoComplete="off"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
